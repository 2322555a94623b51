import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../shared/config';
import type { RecordListProps, RecordReference } from '../../shared/navigation';
import {
  Icon,
  IsDetailPaneContext,
  Typography,
  useIsTablet,
  useTheme,
  type IconName,
} from '../../shared/ui';
import { DetailStateProvider } from './DetailStateProvider';
import { useListSelection } from './useListSelection';

interface ListDetailLayoutProps {
  List: ComponentType<RecordListProps>;
  Detail: ComponentType<RecordReference>;
  /** The route that shows `Detail` on a phone. */
  detailRouteName: 'AlarmDetail' | 'TaskDetail';
  placeholderIcon: IconName;
}

export function ListDetailLayout({
  List,
  Detail,
  detailRouteName,
  placeholderIcon,
}: ListDetailLayoutProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isTablet = useIsTablet();
  const { listId, selection, selectRecord } = useListSelection(detailRouteName, isTablet);

  return (
    <View style={styles.row}>
      <View style={isTablet ? [styles.listPane, { borderColor: theme.fill }] : styles.fill}>
        <List selectedId={isTablet ? selection?.id : undefined} onSelect={selectRecord} />
      </View>
      {isTablet && (
        <View style={styles.fill}>
          <IsDetailPaneContext value>
            {selection ? (
              <DetailStateProvider key={selection.id} listId={listId}>
                <Detail {...selection} />
              </DetailStateProvider>
            ) : (
              <View style={styles.placeholder}>
                <Icon name={placeholderIcon} size={40} tone="secondary" />
                <Typography variant="small" tone="secondary" isCentered>
                  {t('common.nothingSelected')}
                </Typography>
              </View>
            )}
          </IsDetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  placeholder: { margin: 'auto', alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  listPane: { width: '45%', maxWidth: 440, borderRightWidth: SIZES.borderWidth },
});
