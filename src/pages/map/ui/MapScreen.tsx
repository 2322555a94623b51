import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  getAlarmLocation,
  getAlarmPosition,
  selectAlarm,
  type AlarmViewsState,
} from '../../../entities/alarm';
import { selectLastFix } from '../../../features/protect-lone-worker';
import type { StackRoutes } from '../../../shared/navigation';
import { EmptyState, Gutter, LimitedFontScale, Page, Typography } from '../../../shared/ui';
import { PositionMap } from '../../../widgets/map';

export function MapScreen({ route }: NativeStackScreenProps<StackRoutes, 'Map'>) {
  const { t } = useTranslation();
  const { systemId, alarm: openedAlarm } = route.params;
  const ownFix = useSelector(selectLastFix);
  const liveAlarm = useSelector(
    (state: AlarmViewsState) => openedAlarm && selectAlarm(state, systemId, openedAlarm.id),
  );
  const alarm = liveAlarm ?? openedAlarm;
  const position = alarm ? getAlarmPosition(alarm) : ownFix;
  const location = alarm ? getAlarmLocation(t, alarm) : ownFix?.room;

  return (
    <Page title={t('map.title')} isFullWidth>
      {location ? (
        <Gutter>
          <Typography variant="bodyBold" numberOfLines={2}>
            {location}
          </Typography>
        </Gutter>
      ) : null}
      {position ? (
        <LimitedFontScale>
          <PositionMap systemId={systemId} position={position} />
        </LimitedFontScale>
      ) : (
        <EmptyState
          icon="siteMap"
          title={t('map.noPosition')}
          description={t('map.noPositionDescription')}
        />
      )}
    </Page>
  );
}
