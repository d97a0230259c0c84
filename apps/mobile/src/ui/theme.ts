import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes, size, type Colors } from './tokens';

const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => palettes[useScheme()];

/** Makes a hook for styles that depend on light or dark. Both are built once. */
export function themed<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  define: (colors: Colors) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(define(palettes.light)),
    dark: StyleSheet.create(define(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export const useIsDesk = (): boolean => useWindowDimensions().width >= size.deskFrom;
