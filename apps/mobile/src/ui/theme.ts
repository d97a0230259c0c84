import { createContext, createElement, use, type ReactNode } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { palettes, size, type Colors } from './tokens';

// One listener for the app. `useColorScheme` adds one for each component, and misses changes on the web.
const currentScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');
const useDeviceScheme = create<keyof typeof palettes>(currentScheme);
Appearance.addChangeListener(() => useDeviceScheme.setState(currentScheme(), true));

// Every text reads it, and a context is cheaper to read than a store.
const Scheme = createContext(useDeviceScheme.getState());
const useScheme = () => use(Scheme);

export function Theme({ children }: { children: ReactNode }) {
  return createElement(Scheme, { value: useDeviceScheme() }, children);
}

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

/** A style for each token. The web makes a class of it once, where an inline style is redone at every draw. */
export const styleForEach = <Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) =>
  Object.fromEntries(
    Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]),
  ) as Record<Name, Style>;

export const useIsDesk = (): boolean => useWindowDimensions().width >= size.deskFrom;
