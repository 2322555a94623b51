import { blendColors } from '../lib';

export const THEME_IDS = ['light', 'dark', 'phosphor', 'navy', 'paper'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export interface Theme {
  isDark: boolean;
  background: string;
  foreground: string;
  /** Secondary text. */
  secondary: string;
  /** Chips and icon discs. */
  fill: string;
  /** Fields and pressed rows. */
  faintFill: string;
  /** Text colours that carry a meaning. */
  danger: string;
  warning: string;
  success: string;
}

/** The fill of the offline banner, SOS, End call and the incoming priority 1 screen. */
export const ALERT_COLOR = '#C8161D';
export const ON_ALERT_COLOR = '#FFFFFF';
export const SCRIM_COLOR = '#000000B3';

const LOWEST_PRIORITY_COLOR = '#A0A7B0';
const DARK_PRIORITY_COLORS = ['#FF5449', '#FF9F1C', '#FFD60A', '#3CCFE6'];
const LIGHT_PRIORITY_COLORS = [ALERT_COLOR, '#F57C00', '#F2C200', '#3CCFE6'];

const DARK_ACCENTS = { isDark: true, danger: '#FF5449', warning: '#FF9F1C', success: '#3DDC84' };
const LIGHT_ACCENTS = { isDark: false, danger: '#B8141A', warning: '#8F4700', success: '#0B6B36' };

function createTheme(background: string, foreground: string, accents: typeof DARK_ACCENTS): Theme {
  return {
    background,
    foreground,
    secondary: blendColors(foreground, background, 0.66),
    fill: blendColors(foreground, background, 0.13),
    faintFill: blendColors(foreground, background, 0.07),
    ...accents,
  };
}

export const THEMES: Record<ThemeId, Theme> = {
  light: createTheme('#FAFAFA', '#000000', LIGHT_ACCENTS),
  dark: createTheme('#000000', '#FFFFFF', DARK_ACCENTS),
  phosphor: createTheme('#000000', '#39FF14', DARK_ACCENTS),
  navy: createTheme('#0E2240', '#FFFFFF', { ...DARK_ACCENTS, danger: '#FF8078' }),
  paper: createTheme('#F5F0DC', '#0A0905', LIGHT_ACCENTS),
};

export interface PriorityColors {
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
  /** The background of an unanswered row. */
  tint: string;
}

export function getPriorityColors(theme: Theme, priority: number): PriorityColors {
  const colors = theme.isDark ? DARK_PRIORITY_COLORS : LIGHT_PRIORITY_COLORS;
  const fill = colors[priority - 1] ?? LOWEST_PRIORITY_COLOR;
  return {
    fill,
    onFill: fill === ALERT_COLOR ? ON_ALERT_COLOR : '#000000',
    tint: blendColors(fill, theme.background, 0.13),
  };
}

/** The same in every app theme, so that the colour alone tells the priority. */
export function createPriorityTheme(priority: number): Theme {
  const { fill: background, onFill: foreground } = getPriorityColors(THEMES.light, priority);
  const fill = blendColors(foreground, background, 0.25);
  return {
    ...THEMES.light,
    isDark: priority === 1,
    background,
    foreground,
    secondary: foreground,
    fill,
  };
}
