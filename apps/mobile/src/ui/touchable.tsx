import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { size } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: ViewProps['style'];
}

const onSpace = (act: () => unknown) => ({
  onKeyDown(event: { key: string; preventDefault(): void }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    act();
  },
});

/** Whatever can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }: Props) {
  // The web's Pressable answers the space bar only as a button.
  const toggles = !disabled && ['radio', 'checkbox', 'switch'].includes(role);
  return (
    <Pressable
      {...props}
      {...(toggles && (onSpace(onPress) as object))}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
