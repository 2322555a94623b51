import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSoundRules, type SoundRule } from '../../../entities/sound-rule';
import { getRuleKey, replaceUserRule, type StoredSound } from '../../../features/customise-sounds';
import type { AlarmSoundName } from '../../../shared/device';
import { useAppDispatch, useDevice } from '../../../shared/store';
import {
  Button,
  ChipGroup,
  ChoiceRow,
  ErrorText,
  IconButton,
  ListRow,
  Page,
  SectionLabel,
  Typography,
  useConfirmation,
} from '../../../shared/ui';
import { useSoundImport } from '../model/useSoundImport';
import { useSoundPreview } from '../model/useSoundPreview';
import { RankFields, TypeField } from './CriteriaFields';

const NEW_RULE: SoundRule = { type: 'fire', sound: 'fire' };
const SCOPES = ['wholeType', 'exact'] as const;
const BUNDLED_SOUNDS: AlarmSoundName[] = [
  'fire',
  'emergency',
  'intrusion',
  'high',
  'medium',
  'low',
  'information',
];

/** Edits the user's rule with the key `ruleKey`, or a new one. */
export function SoundRuleScreen({ ruleKey }: { ruleKey?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { crashReporter } = useDevice();
  const requestConfirmation = useConfirmation();
  const { userRules } = useSelector(selectSoundRules);
  const [savedRule] = useState(userRules.find(rule => getRuleKey(rule) === ruleKey));
  const [rule, setRule] = useState(savedRule ?? NEW_RULE);
  const [ownSound, setOwnSound] = useState<StoredSound>({ file: rule.file, fileUri: rule.fileUri });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSavedRef = useRef(false);
  const { playSound } = useSoundPreview();
  const { importSound, importFailure } = useSoundImport(sound => {
    setOwnSound(sound);
    chooseSound(sound);
  });
  const isReplacing =
    getRuleKey(rule) !== ruleKey && userRules.some(other => getRuleKey(other) === getRuleKey(rule));

  usePreventRemove(rule !== (savedRule ?? NEW_RULE), async ({ data }) => {
    const isConfirmed =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('settings.sounds.discardTitle'),
        confirmLabel: t('settings.sounds.discard'),
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  function chooseSound({ sound, file, fileUri }: Pick<SoundRule, 'sound' | 'file' | 'fileUri'>) {
    const changedRule = { ...rule, sound, file, fileUri };
    setRule(changedRule);
    playSound(changedRule);
  }

  function chooseScope(scope: (typeof SCOPES)[number]) {
    const { level = 1, priority = 1, ...typeRule } = rule;
    setRule(scope === 'exact' ? { ...typeRule, level, priority } : typeRule);
  }

  async function saveAndClose(newRule: SoundRule | undefined) {
    try {
      await dispatch(replaceUserRule(savedRule, newRule));
      isSavedRef.current = true;
      navigation.goBack();
    } catch (error) {
      crashReporter.reportError(error);
      setHasSaveFailed(true);
    }
  }

  return (
    <Page
      title={t('settings.sounds.ruleTitle')}
      isScrollable
      headerActions={
        savedRule && (
          <IconButton
            icon="trash"
            label={t('settings.sounds.delete')}
            onPress={() => saveAndClose(undefined)}
          />
        )
      }
      footer={
        <>
          {importFailure && (
            <ErrorText message={t(`settings.sounds.importFailure.${importFailure}`)} />
          )}
          {hasSaveFailed && <ErrorText message={t('settings.sounds.saveFailed')} />}
          {isReplacing && (
            <Typography variant="small" tone="warning">
              {t('settings.sounds.replaces')}
            </Typography>
          )}
          <Button label={t('settings.sounds.save')} onPress={() => saveAndClose(rule)} />
        </>
      }
    >
      <TypeField type={rule.type} onChange={type => setRule({ ...rule, type })} />
      <SectionLabel label={t('settings.sounds.scope')} />
      <ChipGroup
        options={SCOPES.map(value => ({ value, label: t(`settings.sounds.${value}`) }))}
        selectedValue={rule.level ? 'exact' : 'wholeType'}
        onSelect={chooseScope}
      />
      {rule.level !== undefined && (
        <RankFields ranks={rule} onChange={changes => setRule({ ...rule, ...changes })} />
      )}
      <SectionLabel label={t('settings.sounds.sound')} />
      <ListRow
        icon="plus"
        title={t('settings.sounds.import')}
        subtitle={t('settings.sounds.importHint')}
        onPress={importSound}
      />
      {ownSound.file && (
        <ChoiceRow
          icon="music"
          title={ownSound.file.name}
          isChecked={rule.file !== undefined}
          onPress={() => chooseSound(ownSound)}
        />
      )}
      {BUNDLED_SOUNDS.map(sound => (
        <ChoiceRow
          key={sound}
          icon="play"
          title={t(`settings.sounds.name.${sound}`)}
          isChecked={sound === rule.sound}
          onPress={() => chooseSound({ sound })}
        />
      ))}
    </Page>
  );
}
