import { createTheme, useTheme } from '@rneui/themed';
import { darkColors, lightColors } from './palettes';

export { makeStyles } from '@rneui/themed';
export * from './palettes';
export * from './tokens';

export const themes = {
  light: createTheme({ lightColors, darkColors, mode: 'light' }),
  dark: createTheme({ lightColors, darkColors, mode: 'dark' }),
};

export function useColors() {
  return useTheme().theme.colors;
}

export function useIsDark() {
  return useTheme().theme.mode === 'dark';
}

/**
 * Returns the text colour and the pale fill of a tone.
 * @param {'primary' | 'success' | 'warning' | 'danger' | 'neutral'} tone
 */
export function useToneColors(tone) {
  const colors = useColors();
  return { color: colors[tone], fill: colors[`${tone}Fill`] };
}
