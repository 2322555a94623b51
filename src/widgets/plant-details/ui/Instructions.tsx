import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/config';
import { IconButton, SectionLabel, Typography } from '../../../shared/ui';
import { splitInstruction } from '../lib/splitInstruction';

interface InstructionsProps {
  instructions: string[];
  onCall(number: string): void;
}

/** An underlined number is too small for a thumb, so each one also has a button. */
export function Instructions({ instructions, onCall }: InstructionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('building.instructions.title')} />
      {instructions.map(splitInstruction).map((parts, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.step}>
            <Typography variant="small">{`${index + 1}.`}</Typography>
            <Typography variant="small" style={styles.text}>
              {parts.map(({ text, isDialable }, partIndex) =>
                isDialable ? (
                  <Typography
                    key={partIndex}
                    variant="smallBold"
                    style={styles.number}
                    onPress={() => onCall(text)}
                  >
                    {text}
                  </Typography>
                ) : (
                  text
                ),
              )}
            </Typography>
          </View>
          <View style={styles.buttons}>
            {parts
              .filter(part => part.isDialable)
              .map(({ text: number }, partIndex) => (
                <IconButton
                  key={partIndex}
                  icon="phone"
                  iconSize={22}
                  label={t('building.instructions.call', { number })}
                  onPress={() => onCall(number)}
                />
              ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
  step: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.md,
  },
  // Centres the icon on the first line of the step.
  buttons: { marginVertical: -10 },
  text: { flex: 1 },
  number: { textDecorationLine: 'underline' },
});
