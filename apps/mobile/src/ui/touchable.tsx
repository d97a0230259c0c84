import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { size } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: ViewProps['style'];
}

/** The web's Pressable leaves these keys to the browser, which only acts on its own elements. */
const keyOf: Partial<Record<string, string>> = {
  link: 'Enter',
  radio: ' ',
  checkbox: ' ',
  switch: ' ',
};

const onKey = (key: string, act: () => unknown) => ({
  onKeyDown(event: { key: string; preventDefault(): void }) {
    if (event.key !== key) return;
    event.preventDefault();
    act();
  },
});

/** Whatever can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }: Props) {
  const key = disabled ? undefined : keyOf[role];
  return (
    <Pressable
      {...props}
      {...(key ? (onKey(key, onPress) as object) : {})}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
