import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSystems } from '../../../entities/system';
import {
  MAX_LOCATION_LENGTH,
  pairWithListener,
  startListening,
  type BabyPhoneFailure,
} from '../../../features/baby-phone';
import { SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import {
  Button,
  ChipBar,
  ChoiceRow,
  EdgedScrollView,
  PageFooter,
  RowDisc,
  SectionLabel,
  TextField,
  Typography,
} from '../../../shared/ui';

type Mode = 'listen' | 'parent';

const MODE_ICONS = { listen: 'sleepingChild', parent: 'alarmBell' } as const;

export function ModeSetup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const systems = useSelector(selectSystems);
  const [selectedSystemId, setSelectedSystemId] = useState<string>();
  const [mode, setMode] = useState<Mode>('listen');
  const [location, setLocation] = useState('');
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<BabyPhoneFailure>();
  const [isBusy, setIsBusy] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  // The field is last, so a small window or the keyboard would hide it and its error.
  const revealField = () => scrollView.current?.scrollToEnd();
  const systemId = (systems.find(({ id }) => id === selectedSystemId) ?? systems[0])?.id;

  async function submitForm() {
    if (!systemId || isBusy) return;
    setIsBusy(true);
    try {
      const thunk =
        mode === 'listen' ? startListening(systemId, location) : pairWithListener(systemId, code);
      setFailure(await dispatch(thunk));
    } finally {
      setIsBusy(false);
    }
  }

  const fieldProps = {
    error: failure && t(`babyPhone.failure.${failure}`),
    enterKeyHint: 'done',
    onSubmitEditing: submitForm,
  } as const;
  return (
    <>
      <EdgedScrollView
        ref={scrollView}
        onLayout={() => Keyboard.isVisible() && revealField()}
        onContentSizeChange={() => failure && revealField()}
      >
        <Typography variant="small" tone="secondary" style={styles.block}>
          {t('babyPhone.setup.introduction')}
        </Typography>
        {systems.length > 1 && (
          <>
            <SectionLabel label={t('babyPhone.setup.system')} />
            <ChipBar
              options={systems.map(({ id, profile }) => ({ value: id, label: profile.name }))}
              selectedValue={systemId}
              onSelect={setSelectedSystemId}
            />
          </>
        )}
        <View role="radiogroup" aria-label={t('babyPhone.setup.mode')}>
          {(['listen', 'parent'] as const).map(option => (
            <ChoiceRow
              key={option}
              leading={<RowDisc icon={MODE_ICONS[option]} />}
              title={t(`babyPhone.setup.${option}`)}
              subtitle={t(`babyPhone.setup.${option}Description`)}
              isChecked={option === mode}
              isSelected={option === mode}
              onPress={() => {
                setMode(option);
                setFailure(undefined);
              }}
            />
          ))}
        </View>
        <View style={styles.block}>
          {mode === 'listen' ? (
            <TextField
              {...fieldProps}
              key={mode}
              label={t('babyPhone.setup.location')}
              placeholder={t('babyPhone.setup.locationPlaceholder')}
              maxLength={MAX_LOCATION_LENGTH}
              value={location}
              onChangeText={setLocation}
            />
          ) : (
            <TextField
              {...fieldProps}
              key={mode}
              label={t('babyPhone.setup.code')}
              inputMode="numeric"
              value={code}
              onChangeText={setCode}
            />
          )}
        </View>
      </EdgedScrollView>
      <PageFooter>
        <Button
          label={t(mode === 'listen' ? 'babyPhone.setup.start' : 'babyPhone.setup.pair')}
          isBusy={isBusy}
          onPress={submitForm}
        />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
});
