import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getPartyIcon } from '../../../entities/call';
import {
  selectIsContactOnDuty,
  selectIsFavourite,
  type Contact,
  type ContactNumber,
  type ContactsRootState,
} from '../../../entities/contact';
import { startCall } from '../../../features/start-call';
import { setFavourite } from '../../../features/sync-contacts';
import { SIZES, SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import {
  Disc,
  IconButton,
  ListRow,
  Page,
  RowDisc,
  Sheet,
  Typography,
  useTheme,
} from '../../../shared/ui';
import {
  describeDuty,
  describeNumberLabel,
  formatContactNumber,
  getContactRequest,
} from '../model/contactDescriptions';
import { useDialTarget } from '../model/useDialTarget';

interface ContactDetailsProps {
  contact: Contact;
  onClose(): void;
}

interface ContactActionsProps {
  contact: Contact;
  onCall?(): void;
}

function NumberRow({ contact, onCall, number, label }: ContactActionsProps & ContactNumber) {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const target = useDialTarget(number, contact.systemId);
  return (
    <ListRow
      leading={
        <RowDisc icon="phone" fillColor={theme.foreground} contentColor={theme.background} />
      }
      title={formatContactNumber(number)}
      subtitle={[describeNumberLabel(t, label), target && t(`calls.route.${target.route}`)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => {
        onCall?.();
        void dispatch(startCall(getContactRequest(contact, number)));
      }}
    />
  );
}

function ContactActions({ contact, onCall }: ContactActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFavourite = useSelector((state: ContactsRootState) => selectIsFavourite(state, contact));
  return (
    <>
      {contact.numbers.map(contactNumber => (
        <NumberRow
          key={contactNumber.number}
          contact={contact}
          onCall={onCall}
          {...contactNumber}
        />
      ))}
      <ListRow
        leading={<RowDisc icon="star" />}
        title={t(isFavourite ? 'calls.phoneBook.removeFavourite' : 'calls.phoneBook.addFavourite')}
        onPress={() => dispatch(setFavourite(contact.id, !isFavourite))}
      />
    </>
  );
}

function useContactSummary(contact: Contact): string {
  const { t } = useTranslation();
  const isOnDuty = useSelector((state: ContactsRootState) => selectIsContactOnDuty(state, contact));
  return [
    isOnDuty !== undefined && describeDuty(t, isOnDuty),
    contact.department,
    contact.room,
    contact.systemId === undefined && t('calls.phoneBook.thisPhone'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ContactSheet({ contact, onClose }: ContactDetailsProps) {
  const { t } = useTranslation();
  const summary = useContactSummary(contact);
  // The pixel font of a sheet's title has neither CJK nor legible digits, so the name is below it.
  return (
    <Sheet title={t('calls.title')} onClose={onClose}>
      <ContactHeading name={contact.name} summary={summary} />
      <ContactActions contact={contact} onCall={onClose} />
    </Sheet>
  );
}

function ContactHeading({ name, summary }: { name: string; summary: string }) {
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="headline" isCentered>
        {name}
      </Typography>
      {summary ? (
        <Typography variant="small" tone="secondary" isCentered>
          {summary}
        </Typography>
      ) : null}
    </View>
  );
}

export function ContactPane({ contact, onClose }: ContactDetailsProps) {
  const { t } = useTranslation();
  const summary = useContactSummary(contact);
  return (
    <Page
      isScrollable
      headerActions={
        <IconButton icon="keypad" label={t('calls.sections.keypad')} onPress={onClose} />
      }
    >
      <View style={styles.pane}>
        <View style={styles.disc}>
          <Disc size={120} icon={getPartyIcon(contact)} name={contact.name} />
        </View>
        <ContactHeading name={contact.name} summary={summary} />
        <ContactActions contact={contact} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  pane: { width: '100%', maxWidth: SIZES.contentWidth, alignSelf: 'center' },
  disc: { alignItems: 'center', paddingVertical: SPACING.lg },
});
