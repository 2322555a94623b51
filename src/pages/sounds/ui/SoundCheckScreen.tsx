import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { resolveSound, selectSoundRules, type SoundCriteria } from '../../../entities/sound-rule';
import { selectSystems } from '../../../entities/system';
import { SPACING } from '../../../shared/config';
import { Disc, LimitedFontScale, ListRow, Page, useTheme } from '../../../shared/ui';
import { useSoundPreview } from '../model/useSoundPreview';
import { RankFields, TypeField } from './CriteriaFields';

export function SoundCheckScreen() {
  const { t } = useTranslation();
  const theme = useTheme();
  const systems = useSelector(selectSystems);
  const { userRules, siteRulesBySystemId } = useSelector(selectSoundRules);
  const { getSoundName, playSound } = useSoundPreview();
  const [criteria, setCriteria] = useState<SoundCriteria>({ type: 'fire', level: 1, priority: 1 });
  return (
    <Page title={t('settings.sounds.checkTitle')}>
      <ScrollView contentContainerStyle={styles.criteria}>
        <TypeField type={criteria.type} onChange={type => setCriteria({ ...criteria, type })} />
        <RankFields
          ranks={criteria}
          onChange={changes => setCriteria({ ...criteria, ...changes })}
        />
      </ScrollView>
      <LimitedFontScale>
        <View aria-live="polite" style={[styles.result, { backgroundColor: theme.faintFill }]}>
          {systems.map(({ id, profile }) => {
            const { origin, ...sound } = resolveSound(
              criteria,
              userRules,
              siteRulesBySystemId[id] ?? [],
            );
            const rule = { ...criteria, ...sound };
            const details = [
              systems.length > 1 && profile.name,
              t(`settings.sounds.origin.${origin}`),
            ];
            return (
              <ListRow
                key={id}
                leading={
                  <Disc icon="play" fillColor={theme.foreground} contentColor={theme.background} />
                }
                title={getSoundName(rule)}
                subtitle={details.filter(Boolean).join(' · ')}
                onPress={() => playSound(rule)}
              />
            );
          })}
        </View>
      </LimitedFontScale>{' '}
    </Page>
  );
}

const styles = StyleSheet.create({
  criteria: { paddingBottom: SPACING.lg },
  result: { paddingVertical: SPACING.md },
});
