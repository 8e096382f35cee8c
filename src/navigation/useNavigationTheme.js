import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors, useIsDark } from '../styles/theme.js';

export function useNavigationTheme() {
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const { primary, background, surface, text, border } = useColors();
  return useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
    }),
    [baseTheme, primary, background, surface, text, border],
  );
}
