import { useContext, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { FONTS, MAX_FONT_SCALE, SIZES, SPACING, TEXT_VARIANTS } from '../config';
import { useDevice } from '../store';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsSingleColumn } from './layout';
import { IsInSheetContext } from './Sheet';
import { useTheme } from './theme';
import { Typography } from './Typography';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Replaces the `>` prompt. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const INPUT_PADDING = 14;
const INPUT_LINE_HEIGHT = SIZES.touchTarget - 2 * INPUT_PADDING;

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  placeholder,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const { SheetTextInput } = useDevice();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  // Large text would cut off the placeholder of a labelled field, which is only an example.
  const isPlaceholderHidden = useIsSingleColumn() && !isLabelHidden;
  const idleBorderColor = isFocused ? theme.secondary : theme.faintFill;
  const maxFontScale = isLabelHidden ? MAX_FONT_SCALE.control : MAX_FONT_SCALE.content;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  // The prompt and the buttons are centred on the input's first line.
  const firstLineStyle = { minHeight: 2 * INPUT_PADDING + INPUT_LINE_HEIGHT * fontScale };

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="metaBold" tone="secondary" style={styles.label}>
          {label}
        </Typography>
      )}
      <View
        style={[
          styles.field,
          { backgroundColor: theme.faintFill, borderColor: error ? theme.danger : idleBorderColor },
        ]}
      >
        <View aria-hidden style={[styles.accessory, styles.leading, firstLineStyle]}>
          {leading ?? (
            <Typography variant="bodyBold" maxFontSizeMultiplier={maxFontScale}>
              {'>'}
            </Typography>
          )}
        </View>
        <Input
          aria-label={label}
          placeholder={isPlaceholderHidden ? undefined : placeholder}
          placeholderTextColor={theme.secondary}
          cursorColor={theme.foreground}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScale}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, { color: theme.foreground }]}
        />
        {trailing ? <View style={[styles.accessory, firstLineStyle]}>{trailing}</View> : null}
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={isSingleColumn ? t('common.search.placeholder') : props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} tone="secondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            iconSize={20}
            label={t('common.search.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  label: { textTransform: 'uppercase' },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: SIZES.radius,
    borderWidth: SIZES.borderWidth,
  },
  accessory: { flexDirection: 'row', alignItems: 'center' },
  leading: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    maxHeight: 140,
    paddingHorizontal: SPACING.md,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
