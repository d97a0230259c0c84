import { create } from 'qrcode';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palettes, radius } from './tokens';

const quietZone = 4;

export function qrShapeOf(text: string): { viewBox: string; path: string } {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * quietZone;
  return { viewBox: `${-quietZone} ${-quietZone} ${side} ${side}`, path: squares.join('') };
}

// Scanners need dark on light, also in dark mode.
const { ink, surface } = palettes.light;

interface Props {
  text: string;
  size: number;
  /** Left out where the same text stands beside it. */
  label?: string;
}

export function QrCode({ text, size, label }: Props) {
  const { viewBox, path } = qrShapeOf(text);
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={{ backgroundColor: surface, borderRadius: radius.panel }}
    >
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill={ink} />
      </Svg>
    </View>
  );
}
