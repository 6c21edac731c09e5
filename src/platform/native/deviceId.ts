import 'react-native-get-random-values';
import uuid from 'react-native-uuid';

declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

const UUID_BYTE_COUNT = 16;

/** The device id is a credential, and react-native-uuid defaults to Math.random. */
export function createDeviceId(): string {
  const random = crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT));
  return uuid.v4({ random: Array.from(random) });
}
