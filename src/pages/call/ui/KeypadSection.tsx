import type { TFunction } from 'i18next';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCallRecords, selectDefaultLineSystemId } from '../../../entities/call';
import {
  getMatchingNumbers,
  matchKeypadInput,
  selectContactsAccess,
  selectPhoneBook,
} from '../../../entities/contact';
import { selectSystems } from '../../../entities/system';
import { startCall } from '../../../features/start-call';
import { SIZES, SPACING } from '../../../shared/config';
import type { DialTarget } from '../../../shared/dial-plan';
import { useAppDispatch } from '../../../shared/store';
import { Button, ChipBar, Typography, useIsShortWindow } from '../../../shared/ui';
import { DialKeys } from '../../../widgets/dial-keys';
import { createDialInput, insertText } from '../model/dialInput';
import { useDialTarget } from '../model/useDialTarget';
import type { KeypadState } from '../model/useKeypadState';
import { ContactRow } from './ContactRow';
import { ContactsAccessNotice, LineNotice } from './Notices';
import { NumberField } from './NumberField';

const MAX_MATCH_COUNT = 12;
const PAD_WIDTH = 360;

interface KeypadSectionProps {
  state: KeypadState;
  onSelectContact(contactId: string): void;
}

function describeTarget(t: TFunction, text: string, target?: DialTarget): string | undefined {
  if (target) return t(`calls.keypad.${target.route}Hint`, { number: target.displayNumber });
  return /^\+?$/.test(text) ? undefined : t('calls.keypad.invalid');
}

type MatchingContactsProps = Pick<KeypadSectionProps, 'onSelectContact'> & { text: string };

function MatchingContacts({ text, onSelectContact }: MatchingContactsProps) {
  const phoneBook = useSelector(selectPhoneBook);
  const contacts = useMemo(
    () =>
      matchKeypadInput(phoneBook, text)
        .slice(0, MAX_MATCH_COUNT)
        .map(contact => ({ ...contact, numbers: getMatchingNumbers(contact, text) })),
    [phoneBook, text],
  );
  return (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.matchList}>
      {contacts.map(contact => (
        <ContactRow key={contact.id} contact={contact} onSelect={onSelectContact} />
      ))}
    </ScrollView>
  );
}

export function KeypadSection({ state, onSelectContact }: KeypadSectionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { input, setInput, chosenSystemId, setChosenSystemId } = state;
  const systems = useSelector(selectSystems);
  const defaultSystemId = useSelector(selectDefaultLineSystemId);
  const systemId = systems.find(({ id }) => id === chosenSystemId)?.id ?? defaultSystemId;
  const isAccessDenied = useSelector(selectContactsAccess) === 'denied';
  const lastCall = useSelector(selectCallRecords).find(({ direction }) => direction === 'outgoing');
  const target = useDialTarget(input.text, systemId);
  const isShortWindow = useIsShortWindow();
  const matchText = useDeferredValue(input.text);

  const isRedial = input.text === '' && lastCall !== undefined;
  const isEmergency = target?.route === 'emergency';
  const enterText = (text: string) => setInput(current => insertText(current, text));

  async function submitNumber() {
    // As on the phone's own dialler, the first press shows the number and the second calls it.
    if (isRedial) {
      setChosenSystemId(lastCall.systemId);
      return setInput(createDialInput(lastCall.number));
    }
    if (!target) return;
    const result = await dispatch(startCall({ number: input.text, systemId }));
    if (result === 'started' || result === 'systemDialler') setInput(createDialInput());
  }

  // In a short window the notices follow the keys, which they would otherwise push out of view.
  const notices = (
    <>
      {isAccessDenied && <ContactsAccessNotice />}
      <LineNotice systemId={systemId} />
    </>
  );

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!isShortWindow && notices}
        <View style={styles.matches}>
          {!isAccessDenied && (
            <MatchingContacts text={matchText} onSelectContact={onSelectContact} />
          )}
          {!isAccessDenied && !isShortWindow && matchText === '' && (
            <Typography variant="small" tone="secondary" isCentered style={styles.matchHint}>
              {t('calls.keypad.matchHint')}
            </Typography>
          )}
        </View>
        {systems.length > 1 && (
          <ChipBar
            options={systems.map(({ id, profile }) => ({ value: id, label: profile.name }))}
            selectedValue={systemId}
            onSelect={setChosenSystemId}
          />
        )}
        <View style={styles.pad}>
          <NumberField input={input} onChange={setInput} onSubmit={submitNumber} />
          <Typography
            variant="meta"
            tone={isEmergency ? 'danger' : 'secondary'}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.hint}
          >
            {describeTarget(t, input.text, target) ?? ' '}
          </Typography>
          <DialKeys onDigit={enterText} onSymbol={enterText} />
        </View>
        {isShortWindow && notices}
      </ScrollView>
      <View style={[styles.pad, styles.footer]}>
        <Button
          variant={isEmergency ? 'alert' : 'primary'}
          icon={isRedial ? 'reload' : 'phone'}
          label={t(
            isRedial
              ? 'calls.keypad.redial'
              : `calls.actions.${isEmergency ? 'openDialler' : 'call'}`,
          )}
          isDisabled={!target && !isRedial}
          onPress={submitNumber}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  matches: { flex: 1, width: '100%', maxWidth: SIZES.contentWidth, alignSelf: 'center' },
  // Takes only the space that the keys leave, so that they never move under the finger.
  matchList: { position: 'absolute', inset: 0 },
  matchHint: { margin: 'auto', maxWidth: PAD_WIDTH, paddingHorizontal: SPACING.xxl },
  pad: {
    width: '100%',
    maxWidth: PAD_WIDTH + 2 * SPACING.gutter,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  hint: { marginBottom: SPACING.xs },
  footer: { paddingVertical: SPACING.sm },
});
