import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ICONS } from './generated/icons';
import { useToneColor, type Tone } from './theme';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 24, tone = 'foreground', color }: IconProps) {
  const toneColor = useToneColor(tone);
  const icon = ICONS[name];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${icon.size} ${icon.size}`}
      style={{ flexShrink: 0 }}
    >
      {icon.paths.map(path => (
        <Path key={path} d={path} fill={color ?? toneColor} />
      ))}
    </Svg>
  );
});
