import { createLookup } from '@/utils/create-lookup';

import violationRecords from './content/violations.json';
import type { Violation } from './violation-schema';

/** In display order. */
export const violations = violationRecords as readonly Violation[];

export const { find: findViolation } = createLookup(violations, (violation) => violation.id, 'violation id');
