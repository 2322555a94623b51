import { StyleSheet, View } from 'react-native';
import { SIZES } from '../config';
import { getInitials } from '../lib';
import { Icon, type IconName } from './Icon';
import { useIsSingleColumn } from './layout';
import { useTheme } from './theme';
import { Typography } from './Typography';

interface DiscProps {
  icon?: IconName;
  /** Shown as initials if there is no icon. */
  name?: string;
  size?: number;
  fillColor?: string;
  contentColor?: string;
}

export function Disc({
  icon,
  name = '',
  size = SIZES.iconDisc,
  fillColor,
  contentColor,
}: DiscProps) {
  const theme = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.disc, shape, { backgroundColor: fillColor ?? theme.fill }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.6)} color={contentColor} />
      ) : (
        <Typography
          variant={size > SIZES.button ? 'numeral' : 'smallBold'}
          color={contentColor}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Typography>
      )}
    </View>
  );
}

/** The disc at the start of a row. It gives up its width to large text. */
export function RowDisc(props: DiscProps) {
  return useIsSingleColumn() ? null : <Disc {...props} />;
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
