import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { Settings } from '../../../entities/settings';
import { LANGUAGE_NAMES, LANGUAGES, matchLanguage } from '../../../shared/i18n';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { ChoiceRow, Sheet } from '../../../shared/ui';
import { chooseLanguage, selectLanguageSetting } from '../model/language';

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceInfo } = useDevice();
  const setting = useSelector(selectLanguageSetting);

  async function selectLanguage(language: Settings['language']) {
    onClose();
    await dispatch(chooseLanguage(language));
  }

  return (
    <Sheet title={t('common.language.title')} onClose={onClose}>
      <ChoiceRow
        title={t('common.language.system')}
        subtitle={LANGUAGE_NAMES[matchLanguage(deviceInfo.getLanguageTag())]}
        isChecked={setting === 'system'}
        onPress={() => selectLanguage('system')}
      />
      {LANGUAGES.map(language => (
        <ChoiceRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          isChecked={setting === language}
          onPress={() => selectLanguage(language)}
        />
      ))}
    </Sheet>
  );
}
