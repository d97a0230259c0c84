import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

type Compiled = [className: string, inline: CSSProperties | undefined];
/** In react-native-web it is also the function that turns styles into classes. */
const compile = StyleSheet as unknown as (styles: unknown) => Compiled;
const createCss = StyleSheet.create as <Styles extends Record<string, CSSProperties>>(
  styles: Styles,
) => Styles;

interface Combination {
  with: WeakMap<object, Combination>;
  compiled?: Compiled;
}
const unstyled: Combination = { with: new WeakMap() };

function combine(before: Combination, style: unknown): Combination {
  if (!style) return before;
  if (Array.isArray(style)) return style.reduce<Combination>(combine, before);
  const combination = before.with.get(style) ?? { with: new WeakMap() };
  before.with.set(style, combination);
  return combination;
}

/** Compiles each combination of styles once. */
export const compiled = (styles: unknown[]) =>
  (combine(unstyled, styles).compiled ??= compile(styles));

// A `$raw` style is one class, which every other style overrides.
export const base = createCss({
  view$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    border: '0 solid',
  },
  touchable$raw: {
    position: 'relative',
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    touchAction: 'manipulation',
  },
  text$raw: {
    display: 'inline',
    margin: 0,
    boxSizing: 'border-box',
    border: '0 solid',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  },
  clamped: {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    maxWidth: '100%',
    overflow: 'clip',
  },
  pointer: { cursor: 'pointer' },
  selectable: { userSelect: 'text' },
});
