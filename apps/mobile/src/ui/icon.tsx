import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { Color } from './tokens';

/** An icon from `lucide-react-native/icons/NAME`. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: Color;
  size?: number;
}

/** Always decoration: the words beside it, or its button's label, say what it means. */
export function Icon({ glyph: Shape, color = 'ink', size = 20 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
