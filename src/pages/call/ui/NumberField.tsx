import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { FONTS, SIZES, TEXT_VARIANTS } from '../../../shared/config';
import { parseDialString } from '../../../shared/dial-plan';
import { useDevice } from '../../../shared/store';
import { Icon, IconButton, showBanner, useTheme } from '../../../shared/ui';
import {
  createDialInput,
  deleteBackward,
  MAX_DIAL_INPUT_LENGTH,
  type DialInput,
} from '../model/dialInput';

/** The number of characters up to which each size fits on the narrowest phone. */
const NUMERAL_MAX_LENGTH = 8;
const HEADLINE_MAX_LENGTH = 13;

function getFontSize(characterCount: number): number {
  if (characterCount > HEADLINE_MAX_LENGTH || characterCount === 0)
    return TEXT_VARIANTS.body.fontSize;
  return TEXT_VARIANTS[characterCount > NUMERAL_MAX_LENGTH ? 'headline' : 'numeral'].fontSize;
}

interface NumberFieldProps {
  input: DialInput;
  onChange(update: (input: DialInput) => DialInput): void;
  onSubmit(): void;
}

/** A text field without the soft keyboard, so that the cursor and hardware keyboards work. */
export function NumberField({ input, onChange, onSubmit }: NumberFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { haptics, readClipboardText } = useDevice();
  const isEmpty = input.text === '';
  const clearNumber = () => onChange(() => createDialInput());

  async function pasteNumber() {
    const dialString = parseDialString(await readClipboardText().catch(() => ''));
    if (dialString) onChange(() => createDialInput(dialString.number + dialString.postDialDigits));
    else showBanner({ icon: 'paste', title: t('calls.keypad.nothingToPaste') });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="paste"
        iconSize={22}
        tone="secondary"
        label={t('calls.keypad.paste')}
        onPress={pasteNumber}
      />
      <TextInput
        aria-label={t('calls.keypad.number')}
        placeholder={t('calls.keypad.number')}
        placeholderTextColor={theme.secondary}
        cursorColor={theme.foreground}
        showSoftInputOnFocus={false}
        autoCorrect={false}
        maxLength={MAX_DIAL_INPUT_LENGTH}
        maxFontSizeMultiplier={1.3}
        value={input.text}
        selection={input.selection}
        onChangeText={text =>
          onChange(previous =>
            createDialInput(
              text,
              Math.max(0, text.length - (previous.text.length - previous.selection.end)),
            ),
          )
        }
        onSelectionChange={({ nativeEvent: { selection } }) =>
          onChange(({ text }) => ({ text, selection }))
        }
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          {
            color: theme.foreground,
            fontSize: getFontSize(input.text.length),
            fontFamily: isEmpty ? FONTS.regular : FONTS.bold,
          },
        ]}
      />
      <Pressable
        role="button"
        aria-label={t('calls.keypad.delete')}
        disabled={isEmpty}
        onPress={() => {
          haptics.play('selection');
          onChange(deleteBackward);
        }}
        onLongPress={clearNumber}
        accessibilityActions={[{ name: 'longpress', label: t('calls.keypad.clear') }]}
        onAccessibilityAction={clearNumber}
        style={({ pressed }) => [styles.deleteButton, pressed && { backgroundColor: theme.fill }]}
      >
        <Icon name="backspace" size={26} tone={isEmpty ? 'secondary' : 'foreground'} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, height: SIZES.touchTarget, padding: 0, textAlign: 'center' },
  deleteButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
