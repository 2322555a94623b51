import {
  selectSettings,
  updateSettings,
  type Settings,
  type SettingsRootState,
} from '../../../entities/settings';
import { getLanguageTag, loadTranslations, matchLanguage } from '../../../shared/i18n';
import type { AppThunk } from '../../../shared/store';

export const selectLanguageSetting = (state: SettingsRootState) => selectSettings(state).language;

/** Switches all text to the language of the setting, or of the device. */
export function applyLanguage(): AppThunk<SettingsRootState> {
  return async (_dispatch, getState, { device, i18n }) => {
    const setting = selectLanguageSetting(getState());
    const language =
      setting === 'system' ? matchLanguage(device.deviceInfo.getLanguageTag()) : setting;
    await loadTranslations(i18n, language);
    const isStillSelected = selectLanguageSetting(getState()) === setting;
    if (isStillSelected) await i18n.changeLanguage(getLanguageTag(language));
  };
}

export function chooseLanguage(language: Settings['language']): AppThunk<SettingsRootState> {
  return async dispatch => {
    await dispatch(updateSettings({ language }));
    await dispatch(applyLanguage());
  };
}
