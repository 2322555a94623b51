import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUnseenMissedCount } from '../../../entities/call';
import {
  selectContact,
  selectContactsAccess,
  type ContactsRootState,
} from '../../../entities/contact';
import { SIZES, SPACING } from '../../../shared/config';
import type { CallSection, TabRoutes } from '../../../shared/navigation';
import { ChipBar, Page, useIsShortWindow, useIsTablet, useTheme } from '../../../shared/ui';
import { Talk } from '../../../widgets/talk';
import { useKeypadState } from '../model/useKeypadState';
import { usePhoneBookRefresh } from '../model/usePhoneBookRefresh';
import { ContactPane, ContactSheet } from './ContactDetails';
import { ContactsSettingsLink } from './ContactsSettingsLink';
import { KeypadSection } from './KeypadSection';
import { PhoneBookSection } from './PhoneBookSection';
import { RecentSection } from './RecentSection';

type Sections = [CallSection, ...CallSection[]];

function getSections(isAccessDenied: boolean, hasSidePane: boolean): Sections {
  if (isAccessDenied) return ['keypad', 'talk'];
  return hasSidePane ? ['phoneBook', 'recent', 'talk'] : ['phoneBook', 'recent', 'keypad', 'talk'];
}

/** On a tablet, the keypad or the selected contact sits beside the list. */
export function CallScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Call'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isAccessDenied = useSelector(selectContactsAccess) === 'denied';
  const hasSidePane = useIsTablet() && !isAccessDenied;
  const missedCount = useSelector(selectUnseenMissedCount);
  const [contactId, setContactId] = useState<string>();
  const contact = useSelector((state: ContactsRootState) => selectContact(state, contactId));
  const isShortWindow = useIsShortWindow();
  const keypadState = useKeypadState();
  usePhoneBookRefresh();

  const sections = getSections(isAccessDenied, hasSidePane);
  const section = sections.find(name => name === route.params?.section) ?? sections[0];
  const closeContact = () => setContactId(undefined);
  const keypad = <KeypadSection state={keypadState} onSelectContact={setContactId} />;

  return (
    <View style={styles.row}>
      <View style={hasSidePane ? [styles.listPane, { borderColor: theme.fill }] : styles.fill}>
        <Page
          title={t('calls.title')}
          headerActions={isAccessDenied && isShortWindow && <ContactsSettingsLink />}
        >
          <ChipBar
            options={sections.map(value => ({
              value,
              label: t(`calls.sections.${value}`),
              count: value === 'recent' ? missedCount : undefined,
            }))}
            selectedValue={section}
            onSelect={selectedSection => navigation.setParams({ section: selectedSection })}
          />
          {section === 'phoneBook' && (
            <PhoneBookSection
              selectedId={hasSidePane ? contactId : undefined}
              onSelect={setContactId}
            />
          )}
          {section === 'recent' && <RecentSection />}
          {section === 'keypad' && keypad}
          {section === 'talk' && <Talk />}
        </Page>
      </View>
      {hasSidePane && (
        <View style={styles.fill}>
          {contact ? (
            <ContactPane contact={contact} onClose={closeContact} />
          ) : (
            <View style={styles.keypadPane}>{keypad}</View>
          )}
        </View>
      )}
      {!hasSidePane && contact && <ContactSheet contact={contact} onClose={closeContact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  keypadPane: { flex: 1, paddingTop: SPACING.sm },
  listPane: { width: '45%', maxWidth: 440, borderRightWidth: SIZES.borderWidth },
});
