import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../config';
import { useToneColor, type Tone } from './theme';

export interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: Tone;
  /** Overrides `tone`, for text on a priority fill. */
  color?: string;
  isCentered?: boolean;
}

// The display variants are already large; scaling them fully would push the content off screen.
const DISPLAY_VARIANTS = new Set(['numeral', 'headline']);

export function Typography({
  variant = 'body',
  tone = 'foreground',
  color,
  isCentered,
  style,
  ...textProps
}: TypographyProps) {
  const toneColor = useToneColor(tone);
  return (
    <Text
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.has(variant) ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.content
      }
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: color ?? toneColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
