import type { ComponentType } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

type Shared = 'style' | 'children' | 'role' | 'aria-label' | 'aria-hidden' | 'aria-live';
export type PlainViewProps = Pick<ViewProps, Shared>;
export type PlainTextProps = Pick<
  TextProps,
  Shared | 'selectable' | 'numberOfLines' | 'maxFontSizeMultiplier'
>;

/**
 * A view and a text that only show something, which the web can draw with far less work.
 * Use `View` for one that is touched, is measured, or holds something placed absolutely.
 */
export const PlainView: ComponentType<PlainViewProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;
