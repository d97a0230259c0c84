import { Pressable } from 'react-native';
import { touchableStyles as styles, type TouchableProps } from './touchable-shared';

/** Whatever can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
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
