import { findComponent } from '@/features/catalog/components';
import { formatCitation, standards } from '@/features/catalog/standards';

import { drawingSchema, violationSchema } from './violation-schema';
import { getDrawing, violations } from './violations';

test('lists 12 violations with unique ids', () => {
  expect(violations).toHaveLength(12);
  expect(new Set(violations.map(({ id }) => id)).size).toBe(12);
});

describe.each(violations)('$id', (violation) => {
  test('matches the schema', () => {
    expect(violationSchema.parse(violation)).toEqual(violation);
  });

  test('has a drawing that matches the schema', () => {
    expect(drawingSchema.parse(getDrawing(violation.id))).toEqual(getDrawing(violation.id));
  });

  test('cites a registered standard', () => {
    expect(standards.map(formatCitation)).toContain(violation.ref);
  });

  test('is mandatory only if it cites a regulator', () => {
    expect(violation.basis).toBe(/^(OSHA|EPA|NERC) /.test(violation.ref) ? 'mandatory' : 'consensus');
  });

  test('relates to an existing component', () => {
    expect(findComponent(violation.componentId)).toBeDefined();
  });
});
