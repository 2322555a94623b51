import { createContext, useContext, type ReactNode } from 'react';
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

const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.content);

/** Limits the font scale in a part of the screen that does not scroll away. */
export function LimitedFontScale({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.control}>{children}</MaxFontScaleContext>;
}

export function Typography({
  variant = 'body',
  tone = 'foreground',
  color,
  isCentered,
  style,
  ...textProps
}: TypographyProps) {
  const toneColor = useToneColor(tone);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.has(variant) ? MAX_FONT_SCALE.display : maxFontScale}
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
