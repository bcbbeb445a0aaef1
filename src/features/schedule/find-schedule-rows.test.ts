import { findScheduleRows } from './find-schedule-rows';

function findTags(query: string, categoryId?: string) {
  return findScheduleRows(query, categoryId).map(({ tag }) => tag);
}

test.each([
  ['52f4', ['52-F4']],
  ['tie breaker', ['52-BT', '52-MT']],
  ['cap bank', ['CAP-1']],
  ['wave trap', ['LT-L1', 'LT-L2']],
])('lists the best rows first for "%s"', (query, expectedTags) => {
  expect(findTags(query).slice(0, expectedTags.length)).toEqual(expectedTags);
});

test('filters by category, alone and with a query', () => {
  expect(findTags('', 'auxiliary-power')).toEqual(['SST-1', 'SST-2', 'ACP-1', 'BAT-1', 'CHG-1', 'GEN-1']);
  expect(findTags('xfmr', 'auxiliary-power')).toEqual(['SST-1', 'SST-2']);
});
