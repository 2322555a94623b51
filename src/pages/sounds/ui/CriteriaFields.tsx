import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ALARM_TYPES, type AlarmType } from '../../../entities/alarm';
import { ChipGroup, SectionLabel } from '../../../shared/ui';

const RANK_OPTIONS = [1, 2, 3, 4, 5].map(value => ({ value, label: String(value) }));
const RANK_NAMES = ['level', 'priority'] as const;

type Ranks = Partial<Record<(typeof RANK_NAMES)[number], number>>;

export function TypeField(props: { type: AlarmType; onChange(type: AlarmType): void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('settings.sounds.type')} />
      <ChipGroup
        options={ALARM_TYPES.map(value => ({ value, label: t(`alarms.type.${value}`) }))}
        selectedValue={props.type}
        onSelect={props.onChange}
      />
    </>
  );
}

export function RankFields({ ranks, onChange }: { ranks: Ranks; onChange(changes: Ranks): void }) {
  const { t } = useTranslation();
  return RANK_NAMES.map(name => (
    <View key={name} role="group" aria-label={t(`settings.sounds.${name}`)}>
      <SectionLabel label={t(`settings.sounds.${name}`)} />
      <ChipGroup
        options={RANK_OPTIONS}
        selectedValue={ranks[name]}
        onSelect={value => onChange({ [name]: value })}
      />
    </View>
  ));
}
