import Svg, { Path } from 'react-native-svg';
import { ring } from './head-badge';
import type { GlyphProps } from './icon';

const wheels = ring(5, 15.5, 4) + ring(19, 15.5, 4);
const frame = 'M5 15.5h6.5L16.6 9H9.2ZM11.5 15.5 8.3 6.5M19 15.5 15.3 5.5';
const saddleAndBars = 'M6.5 6.5H10M15.3 5.5H18';

/** The head badge's bicycle on Lucide's grid. Lucide's own has a rider. */
export function Bicycle({ color, size, strokeWidth }: GlyphProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={wheels + frame + saddleAndBars}
        fill="none"
        stroke={color}
        // It has more lines than the others, and would look heavier.
        strokeWidth={strokeWidth * 0.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
