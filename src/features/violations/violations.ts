import { createLookup } from '@/utils/create-lookup';

import drawingRecords from './content/drawings.json';
import violationRecords from './content/violations.json';
import type { Drawing, Violation } from './violation-schema';

/** In display order. */
export const violations = violationRecords as readonly Violation[];

export const { find: findViolation } = createLookup(violations, (violation) => violation.id, 'violation id');

export const { get: getDrawing } = createLookup(
  drawingRecords as readonly Drawing[],
  (drawing) => drawing.violationId,
  'violation id',
);

export function getViolationHref({ id }: Violation): string {
  return `/learn/violations/${id}`;
}
