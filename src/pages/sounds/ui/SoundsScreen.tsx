import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getAlarmIcon } from '../../../entities/alarm';
import { selectSoundRules, type SoundRule } from '../../../entities/sound-rule';
import { selectSystems } from '../../../entities/system';
import { getRuleKey } from '../../../features/customise-sounds';
import { SPACING } from '../../../shared/config';
import {
  Button,
  Gutter,
  IconButton,
  ListRow,
  Page,
  RowDisc,
  SectionLabel,
  Typography,
} from '../../../shared/ui';
import { useSoundPreview, type SoundPreview } from '../model/useSoundPreview';

interface RuleRowProps {
  rule: SoundRule;
  preview: SoundPreview;
  onPress?(): void;
}

function RuleRow({ rule, preview, onPress }: RuleRowProps) {
  const { t } = useTranslation();
  const { level, priority } = rule;
  const type = t(`alarms.type.${rule.type}`);
  const name = preview.getSoundName(rule);
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          leading={<RowDisc icon={getAlarmIcon(rule)} />}
          title={level ? t('settings.sounds.exactRule', { type, level, priority }) : type}
          subtitle={rule.file && !rule.fileUri ? t('settings.sounds.fileMissing', { name }) : name}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="play"
        label={t('settings.sounds.play', { name })}
        onPress={() => preview.playSound(rule)}
      />
    </View>
  );
}

export function SoundsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const systems = useSelector(selectSystems);
  const { userRules, siteRulesBySystemId } = useSelector(selectSoundRules);
  const preview = useSoundPreview();
  const openEditor = (ruleKey?: string) => navigation.navigate('SoundRule', { ruleKey });
  return (
    <Page
      title={t('settings.sounds.title')}
      isScrollable
      footer={
        <Button icon="plus" label={t('settings.sounds.addRule')} onPress={() => openEditor()} />
      }
    >
      <ListRow
        leading={<RowDisc icon="search" />}
        title={t('settings.sounds.check')}
        subtitle={t('settings.sounds.checkDescription')}
        hasChevron
        onPress={() => navigation.navigate('SoundCheck')}
      />
      <SectionLabel label={t('settings.sounds.yourRules')} />
      {userRules.length === 0 && (
        <Gutter>
          <Typography variant="small" tone="secondary">
            {t('settings.sounds.noRules')}
          </Typography>
        </Gutter>
      )}
      {userRules.map(rule => (
        <RuleRow
          key={getRuleKey(rule)}
          rule={rule}
          preview={preview}
          onPress={() => openEditor(getRuleKey(rule))}
        />
      ))}
      {systems
        .filter(({ id }) => siteRulesBySystemId[id]?.length)
        .map(({ id, profile }) => (
          <Fragment key={id}>
            <SectionLabel label={t('settings.sounds.siteRules', { system: profile.name })} />
            {siteRulesBySystemId[id]?.map(rule => (
              <RuleRow key={getRuleKey(rule)} rule={rule} preview={preview} />
            ))}
          </Fragment>
        ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  fill: { flex: 1 },
});
