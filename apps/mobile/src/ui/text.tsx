import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from './theme';
import { typeScale, type Color } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: Color;
  align?: 'center' | 'right';
  /** Makes it a heading for screen readers. A screen has one of level 1. */
  level?: 1 | 2 | 3;
}

const variants = StyleSheet.create(typeScale);

export function Text({ variant = 'body', color = 'ink', align, level, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[variants[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
