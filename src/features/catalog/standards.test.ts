import { standardSchema } from './catalog-schema';
import { formatCitation, getStandard, standards } from './standards';

/** Superseded or withdrawn documents that older references still cite. */
const OBSOLETE_CITATIONS = [
  'ANSI C12.20',
  'IEC 60044-1',
  'IEEE 62',
  'IEEE 1313.1',
  'IEEE C37.06',
  'IEEE C37.32',
  'IEEE C37.97',
  'IEEE C37.118.1',
  'NERC PRC-001',
  'NERC PRC-018',
];

const citations = standards.map(formatCitation);

test('every standard matches the schema', () => {
  expect(standardSchema.array().parse(standards)).toEqual(standards);
});

test('lists each standard once', () => {
  expect(citations).toEqual([...new Set(citations)]);
});

test('lists no obsolete standard', () => {
  expect(citations.filter((citation) => OBSOLETE_CITATIONS.includes(citation))).toEqual([]);
});

test('formatCitation joins the body and the ref', () => {
  expect(formatCitation({ body: 'OSHA', ref: '29 CFR 1910.269' })).toBe('OSHA 29 CFR 1910.269');
});

test('getStandard returns the register entry', () => {
  expect(getStandard({ body: 'IEEE', ref: '80' }).title).toBe('Guide for Safety in AC Substation Grounding');
});

test('getStandard rejects a ref that belongs to another body', () => {
  expect(() => getStandard({ body: 'NFPA', ref: 'C2' })).toThrow('Unknown standard "NFPA C2"');
});
