import type { i18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  getOffset,
  isOnSitePlan,
  selectSiteData,
  type Offset,
  type SiteDataState,
} from '../../../entities/site-data';
import { selectSystem, type SystemsState } from '../../../entities/system';
import { SPACING } from '../../../shared/config';
import { Typography } from '../../../shared/ui';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';

type PositionMapProps = Omit<MapCanvasProps, 'siteMap'> & { systemId: string };

function describeOffset({ t, language }: i18n, { distanceM, direction }: Offset, site: string) {
  const formatValue = (value: number) =>
    value.toLocaleString(language, { maximumSignificantDigits: value < 100 ? 2 : 3 });
  const distance =
    distanceM < 1000
      ? t('map.meters', { value: formatValue(Math.round(distanceM)) })
      : t('map.kilometers', { value: formatValue(distanceM / 1000) });
  return t(`map.offset.${direction}`, { distance, site });
}

/** A map with the position's coordinates and, outside the site plan, its offset from the site. */
export function PositionMap({ systemId, position, onExpand }: PositionMapProps) {
  const { i18n } = useTranslation();
  const siteMap = useSelector((state: SiteDataState) => selectSiteData(state, systemId)?.map);
  const siteName = useSelector(
    (state: SystemsState) => selectSystem(state, systemId)?.profile.name,
  );
  const isOffSite = siteMap?.center && siteName && !isOnSitePlan(siteMap, position);
  return (
    <View style={[styles.container, !onExpand && styles.fill]}>
      <MapCanvas position={position} siteMap={siteMap} onExpand={onExpand} />
      {isOffSite && siteMap.center ? (
        <Typography variant="smallBold">
          {describeOffset(i18n, getOffset(siteMap.center, position), siteName)}
        </Typography>
      ) : null}
      <Typography variant="meta" tone="secondary" selectable>
        {`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  fill: { flex: 1 },
});
