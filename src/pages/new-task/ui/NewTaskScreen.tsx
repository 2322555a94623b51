import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { saveDraft, selectDraft, type DraftsState } from '../../../entities/draft';
import {
  MAX_LOCATION_LENGTH,
  selectTemplates,
  type TemplatesState,
} from '../../../entities/template';
import { selectParentUploads, type UploadsState } from '../../../entities/upload';
import { discardLaunchDraft, launchTask } from '../../../features/launch-task';
import { SPACING } from '../../../shared/config';
import type { StackRoutes, TaskLaunch } from '../../../shared/navigation';
import { useAppDispatch } from '../../../shared/store';
import {
  Button,
  Gutter,
  IconButton,
  ListRow,
  Page,
  RowDisc,
  showBanner,
  TextField,
  Typography,
  useConfirmation,
  useSaveGuard,
} from '../../../shared/ui';
import { DraftField, useDraftText } from '../../../widgets/comment-composer';
import { OfflineBanner } from '../../../widgets/connection-status';
import { TemplateSheet } from '../../../widgets/launch-task';
import { PhotoGallery } from '../../../widgets/photo-gallery';

/** Every change is saved as a draft, so leaving the screen loses nothing. */
export function NewTaskScreen({ initialLaunch, ...record }: StackRoutes['NewTask']) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const guardSave = useSaveGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLaunching, setIsLaunching] = useState(false);
  const { systemId } = record;
  const parent = { systemId, parentType: 'task', parentId: record.id } as const;
  const savedLaunch = useSelector((state: DraftsState) => selectDraft(state, record)?.launch);
  const launch = savedLaunch ?? initialLaunch;
  const { text, isTooLong } = useDraftText(record);
  const hasPhotos = useSelector(
    (state: UploadsState) => selectParentUploads(state, parent).length > 0,
  );
  const template = useSelector((state: TemplatesState) =>
    selectTemplates(state, systemId)?.taskTemplates.find(({ id }) => id === launch.templateId),
  );

  const saveLaunch = (changes?: Partial<TaskLaunch>) =>
    dispatch(saveDraft(record, { text, launch: { ...launch, ...changes } }));
  const saveUnchangedLaunch = useEffectEvent(() => saveLaunch());
  useEffect(() => {
    if (hasPhotos) saveUnchangedLaunch();
  }, [hasPhotos]);

  async function submitTask() {
    if (!template) return setIsSheetOpen(true);
    setIsLaunching(true);
    saveLaunch();
    if ((await guardSave(dispatch(launchTask(record)))) !== 'queued') return setIsLaunching(false);
    showBanner({ icon: 'wrench', title: t('tasks.launch.saved'), description: template.title });
    navigation.goBack();
  }

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('tasks.launch.discardTitle'),
      confirmLabel: t('tasks.launch.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await guardSave(dispatch(discardLaunchDraft(record)));
    navigation.goBack();
  }

  function selectTemplate(_systemId: string, templateId: string) {
    saveLaunch({ templateId });
    setIsSheetOpen(false);
  }

  return (
    <Page
      title={t('tasks.launch.title')}
      isScrollable
      headerActions={
        savedLaunch && (
          <IconButton icon="trash" label={t('tasks.launch.discard')} onPress={discardDraft} />
        )
      }
      footer={
        <Button
          icon="send"
          label={t('tasks.launch.submit')}
          isDisabled={isTooLong}
          isBusy={isLaunching}
          onPress={submitTask}
        />
      }
    >
      <OfflineBanner />
      <ListRow
        leading={<RowDisc icon="wrench" />}
        title={template?.title ?? t('tasks.launch.choose')}
        subtitle={
          template && t('tasks.launch.recipients', { groups: template.groupNames.join(', ') })
        }
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <View style={styles.fields}>
        <Gutter gap={SPACING.lg}>
          {template?.description ? (
            <Typography variant="small" tone="secondary">
              {template.description}
            </Typography>
          ) : null}
          <TextField
            label={t('tasks.location.label')}
            placeholder={t('tasks.location.placeholder')}
            value={launch.location}
            onChangeText={location => saveLaunch({ location })}
            maxLength={MAX_LOCATION_LENGTH}
          />
          <DraftField
            record={record}
            launch={launch}
            label={t('tasks.launch.note')}
            placeholder={t('tasks.launch.notePlaceholder')}
          />
        </Gutter>
      </View>
      <PhotoGallery target={{ parent, remoteKeys: [] }} hasAddTile />
      {isSheetOpen && (
        <TemplateSheet
          systemId={systemId}
          onSelect={selectTemplate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { marginTop: SPACING.sm } });
