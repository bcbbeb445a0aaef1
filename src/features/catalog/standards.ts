import { createLookup } from '@/utils/create-lookup';

import type { Standard } from './catalog-schema';
import standardRecords from './content/standards.json';

export type StandardKey = Pick<Standard, 'body' | 'ref'>;

/** The register of documents that content may cite. */
export const standards = standardRecords as readonly Standard[];

/** Returns a citation such as "IEEE C57.12.00". It carries no year, because editions change. */
export function formatCitation({ body, ref }: StandardKey): string {
  return `${body} ${ref}`;
}

export const { get: getStandardByCitation } = createLookup<Standard>(standards, formatCitation, 'standard');

/** Returns the register entry of a code reference. Throws if the register lacks it. */
export function getStandard(key: StandardKey): Standard {
  return getStandardByCitation(formatCitation(key));
}
