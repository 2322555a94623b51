import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  changeInterval,
  listIntervalOptions,
  selectIntervalMin,
  selectIsProtectionActive,
  selectWorkerSettings,
  selectWorkerSystemId,
  selectWorkerSystems,
  systemSelected,
} from '../../../features/protect-lone-worker';
import { useAppDispatch } from '../../../shared/store';
import { ChoiceRow, ListRow, Sheet } from '../../../shared/ui';
import { useWorkerAction } from '../../../widgets/lone-worker';

export function IntervalRow() {
  const { t } = useTranslation();
  const runAction = useWorkerAction();
  const intervalMin = useSelector(selectIntervalMin);
  const { maxIntervalMin } = useSelector(selectWorkerSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatInterval = (value: number) => t('common.duration.minutes', { value });
  return (
    <>
      <ListRow
        icon="stopwatch"
        title={t('loneWorker.interval.title')}
        value={formatInterval(intervalMin)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('loneWorker.interval.sheetTitle')}
          description={t('loneWorker.interval.description')}
          onClose={() => setIsSheetOpen(false)}
        >
          {listIntervalOptions(maxIntervalMin).map(optionMin => (
            <ChoiceRow
              key={optionMin}
              title={formatInterval(optionMin)}
              isChecked={optionMin === intervalMin}
              onPress={() => {
                setIsSheetOpen(false);
                runAction(changeInterval(optionMin));
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Shown only to a user who is signed in to several systems. */
export function SystemRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const systems = useSelector(selectWorkerSystems);
  const systemId = useSelector(selectWorkerSystemId);
  const isLocked = useSelector(selectIsProtectionActive);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (systems.length < 2) return null;
  return (
    <>
      <ListRow
        icon="server"
        title={t('loneWorker.system.title')}
        value={systems.find(({ id }) => id === systemId)?.profile.name}
        hasChevron={!isLocked}
        onPress={isLocked ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('loneWorker.system.title')}
          description={t('loneWorker.system.description')}
          onClose={() => setIsSheetOpen(false)}
        >
          {systems.map(({ id, profile }) => (
            <ChoiceRow
              key={id}
              title={profile.name}
              isChecked={id === systemId}
              onPress={() => {
                setIsSheetOpen(false);
                dispatch(systemSelected(id));
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
