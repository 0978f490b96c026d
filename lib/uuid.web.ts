import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A browser's own `randomUUID` is missing on plain HTTP, as when a phone opens a server on the home network. */
export const randomUUID = () => v4({ random: getRandomBytes(16) });
