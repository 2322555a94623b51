import { useTranslation } from 'react-i18next';
import { getPriorityColors } from '../config';
import { Tag } from './Indicators';
import { useTheme } from './theme';

export function PriorityTag({ priority }: { priority: number }) {
  const { t } = useTranslation();
  const { fill, onFill } = getPriorityColors(useTheme(), priority);
  return <Tag label={t('alarms.priorityTag', { priority })} fillColor={fill} textColor={onFill} />;
}
