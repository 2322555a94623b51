import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, matchLanguage } from '../../../shared/i18n';
import { ListRow } from '../../../shared/ui';
import { LanguageSheet } from './LanguageSheet';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        title={t('common.language.title')}
        value={LANGUAGE_NAMES[matchLanguage(i18n.language)]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
