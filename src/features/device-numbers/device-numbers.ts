import { createSearch } from '@/features/catalog/create-search';

import deviceNumberRecords from './content/device-numbers.json';
import type { DeviceNumber } from './device-number-schema';

/** In numeric order, with each suffixed form after its base number and the acronyms last. */
export const deviceNumbers: readonly DeviceNumber[] = deviceNumberRecords;

export const searchDeviceNumbers = createSearch(deviceNumbers, ({ number, name, description }) => ({
  names: [number, name],
  details: [description, `ANSI IEEE device number ${number}`],
}));
