import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CJK_TITLE_FONTS, FONTS } from '../config';
import { Typography, type TypographyProps } from './Typography';

interface TitleProps extends Pick<TypographyProps, 'tone' | 'color' | 'isCentered'> {
  text: string;
  /** The size of Latin and Cyrillic text where it fits. */
  size?: number;
}

/** The CJK pixel font is drawn on a finer grid, and needs this factor to look as heavy. */
const CJK_SCALE = 4 / 3;
const LINE_HEIGHT_FACTOR = 1.55;
const MIN_FONT_SIZE = 11;

/** A title in the pixel font. It shrinks to fit one line, and wraps only at its minimum size. */
export function Title({ text, size = 18, ...typographyProps }: TitleProps) {
  const { i18n } = useTranslation();
  const [width, setWidth] = useState(Infinity);
  const cjkFont = /[\u3040-\u9fff]/.test(text) ? CJK_TITLE_FONTS[i18n.language] : undefined;
  // Each glyph of both fonts is at most 1 em wide.
  const fittingSize = Math.max(MIN_FONT_SIZE, Math.floor(width / text.length));
  const fontSize = Math.min(cjkFont ? size * CJK_SCALE : size, fittingSize);

  return (
    <View
      style={{ alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Typography
        role="heading"
        allowFontScaling={false}
        {...typographyProps}
        style={{
          fontFamily: cjkFont ?? FONTS.title,
          fontSize,
          lineHeight: Math.round(size * LINE_HEIGHT_FACTOR),
        }}
      >
        {text}
      </Typography>
    </View>
  );
}
