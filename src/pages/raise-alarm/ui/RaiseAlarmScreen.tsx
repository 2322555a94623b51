import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { getAlarmIcon } from '../../../entities/alarm';
import { enqueueAction } from '../../../entities/pending-action';
import { selectIsOnline, selectSystems, type ConnectionsState } from '../../../entities/system';
import { MAX_LOCATION_LENGTH, type TemplatesState } from '../../../entities/template';
import { getPriorityColors, SPACING } from '../../../shared/config';
import { useAppDispatch } from '../../../shared/store';
import {
  Button,
  ChoiceRow,
  ErrorText,
  Gutter,
  Page,
  RowDisc,
  SectionLabel,
  TextField,
  useConfirmation,
  useSaveGuard,
  useTheme,
} from '../../../shared/ui';
import { OfflineBanner } from '../../../widgets/connection-status';

function useAlarmTemplates() {
  const systems = useSelector(selectSystems);
  const templates = useSelector((state: TemplatesState) => state.templates);
  return systems.flatMap(({ id: systemId, profile }) =>
    (templates[systemId]?.alarmTemplates ?? []).map(template => ({
      ...template,
      key: `${systemId}:${template.id}`,
      systemId,
      systemLabel: systems.length > 1 ? profile.name : undefined,
    })),
  );
}

export function RaiseAlarmScreen() {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const guardSave = useSaveGuard();
  const templates = useAlarmTemplates();
  const [selectedKey, setSelectedKey] = useState(
    templates.length === 1 ? templates[0]?.key : undefined,
  );
  const [locationText, setLocationText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const selection = templates.find(({ key }) => key === selectedKey);
  const location = locationText.trim();
  const isOnline = useSelector((state: ConnectionsState) =>
    selectIsOnline(state, selection?.systemId ?? ''),
  );

  async function raiseAlarm() {
    setIsSubmitted(true);
    // A long list of templates would hide both errors, which follow it.
    if (!selection || location === '') return scrollViewRef.current?.scrollToEnd();
    const isConfirmed = await requestConfirmation({
      title: `${selection.message}\n${location}`,
      message: t(isOnline ? 'tasks.raise.confirmMessage' : 'tasks.raise.confirmOffline'),
      confirmLabel: t('tasks.raise.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const input = { type: 'alarm.raise', templateId: selection.id, location } as const;
    if (await guardSave(dispatch(enqueueAction(selection.systemId, input)))) navigation.goBack();
  }

  return (
    <Page
      title={t('tasks.raise.title')}
      isScrollable
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          variant="alert"
          icon="megaphone"
          label={t('tasks.raise.title')}
          onPress={raiseAlarm}
        />
      }
    >
      <OfflineBanner />
      <SectionLabel label={t('tasks.raise.what')} />
      <View role="radiogroup" aria-label={t('tasks.raise.what')}>
        {templates.map(template => {
          const isChecked = template.key === selectedKey;
          const colors = isChecked ? getPriorityColors(theme, template.priority) : undefined;
          return (
            <ChoiceRow
              key={template.key}
              leading={
                <RowDisc
                  icon={getAlarmIcon(template)}
                  fillColor={colors?.fill}
                  contentColor={colors?.onFill}
                />
              }
              title={template.message}
              subtitle={template.systemLabel}
              isChecked={isChecked}
              isSelected={isChecked}
              onPress={() => setSelectedKey(template.key)}
            />
          );
        })}
      </View>
      <Gutter>
        {isSubmitted && !selection && <ErrorText message={t('tasks.raise.templateRequired')} />}
        <View style={styles.location}>
          <TextField
            label={t('tasks.location.label')}
            placeholder={t('tasks.location.placeholder')}
            value={locationText}
            onChangeText={setLocationText}
            maxLength={MAX_LOCATION_LENGTH}
            enterKeyHint="done"
            error={isSubmitted && location === '' ? t('tasks.raise.locationRequired') : undefined}
          />
        </View>
      </Gutter>
    </Page>
  );
}

const styles = StyleSheet.create({ location: { marginTop: SPACING.lg } });
