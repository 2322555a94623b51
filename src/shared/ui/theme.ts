import { createContext, useContext } from 'react';
import { ON_ALERT_COLOR, THEMES, type Theme } from '../config';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export type Tone =
  'foreground' | 'secondary' | 'danger' | 'warning' | 'success' | 'background' | 'onAlert';

export function useToneColor(tone: Tone): string {
  const theme = useTheme();
  return tone === 'onAlert' ? ON_ALERT_COLOR : theme[tone];
}
