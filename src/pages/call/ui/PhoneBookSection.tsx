import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  searchContacts,
  selectContactsAccess,
  selectContactSections,
  selectFavourites,
  selectPhoneBook,
} from '../../../entities/contact';
import { SPACING } from '../../../shared/config';
import {
  EmptyState,
  LoadingState,
  SearchField,
  SectionLabel,
  useIsSingleColumn,
  useIsTablet,
} from '../../../shared/ui';
import { listContacts, listSections, type PhoneBookItem } from '../model/listItems';
import { ContactRow } from './ContactRow';
import { LetterIndex } from './LetterIndex';
import { ContactsAccessNotice, LineNotice, LoadFailureNotices } from './Notices';

/** A list with fewer rows needs no index. */
const MIN_INDEXED_ITEM_COUNT = 15;

interface PhoneBookSectionProps {
  selectedId?: string;
  onSelect(contactId: string): void;
}

function PhoneBookNotices() {
  // On a tablet, the keypad beside the list shows the line's notice.
  const isTablet = useIsTablet();
  return (
    <>
      {!isTablet && <LineNotice />}
      <ContactsAccessNotice />
      <LoadFailureNotices />
    </>
  );
}

function EmptyPhoneBook({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation();
  if (useSelector(selectContactsAccess) === 'unknown') return <LoadingState />;
  const reason = isSearching ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={isSearching ? 'search' : 'phoneBook'}
      title={t(`calls.phoneBook.${reason}Title`)}
      description={t(`calls.phoneBook.${reason}Description`)}
    />
  );
}

export function PhoneBookSection({ selectedId, onSelect }: PhoneBookSectionProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<PhoneBookItem>>(null);
  const [query, setQuery] = useState('');
  const searchQuery = useDeferredValue(query.trim());
  const isSearching = searchQuery !== '';
  // Large text needs the index's width for the names.
  const hasRoomForIndex = !useIsSingleColumn();
  const phoneBook = useSelector(selectPhoneBook);
  const sections = useSelector(selectContactSections);
  const favourites = useSelector(selectFavourites);

  const sectionItems = useMemo(
    () => listSections({ title: t('calls.phoneBook.favourites'), contacts: favourites }, sections),
    [t, favourites, sections],
  );
  const indexLabels = useMemo(
    () => sectionItems.flatMap(item => (item.type === 'heading' ? [item.indexLabel] : [])),
    [sectionItems],
  );
  const items = useMemo(
    () => (searchQuery ? listContacts(searchContacts(phoneBook, searchQuery)) : sectionItems),
    [phoneBook, searchQuery, sectionItems],
  );

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function scrollToSection(label: string) {
    const index = items.findIndex(item => item.type === 'heading' && item.indexLabel === label);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('calls.phoneBook.search')} value={query} onChangeText={changeQuery} />
      </View>
      <View style={styles.row}>
        <FlashList
          ref={listRef}
          data={items}
          extraData={selectedId}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={isSearching}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={isSearching ? null : PhoneBookNotices}
          ListEmptyComponent={<EmptyPhoneBook isSearching={isSearching} />}
          renderItem={({ item }) =>
            item.type === 'heading' ? (
              <SectionLabel label={item.title} />
            ) : (
              <ContactRow
                contact={item.contact}
                isSelected={item.contact.id === selectedId}
                onSelect={onSelect}
              />
            )
          }
        />
        {hasRoomForIndex && !isSearching && items.length >= MIN_INDEXED_ITEM_COUNT && (
          <LetterIndex labels={indexLabels} onSelect={scrollToSection} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  row: { flex: 1, flexDirection: 'row' },
});
