import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Stands in for react-native-maps, whose views exist only on a phone. */
export default function NativeMap({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return <View accessibilityLabel="Native map" {...props} />;
}

export const Marker = View;
export const Circle = View;
