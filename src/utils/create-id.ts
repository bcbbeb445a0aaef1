// Hermes has no `crypto` global, which uuid needs.
import 'react-native-get-random-values';

import { v7 as createUuidV7 } from 'uuid';

/** Returns a version 7 UUID. These sort in creation order, also within one millisecond. */
export function createId(): string {
  return createUuidV7();
}
