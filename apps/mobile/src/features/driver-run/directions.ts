import type { AddressDetails } from '@bike-repair/core/contract/places';
import { addressText } from '@bike-repair/core/format';
import { Linking, Platform } from 'react-native';

/** Opens the phone's map. It finds a street better than we do, unless the customer set a pin. */
export function openDirections(address: AddressDetails): Promise<unknown> {
  const place = address.placedBy === 'pin' ? `${address.lat},${address.lng}` : addressText(address);
  const destination = encodeURIComponent(place);
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?dirflg=d&daddr=${destination}`
      : `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${destination}`,
  );
}
