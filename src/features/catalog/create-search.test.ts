import fc from 'fast-check';

import { createSearch, MAX_QUERY_LENGTH, type SearchFields } from './create-search';

function findNames(records: SearchFields[], query: string) {
  return createSearch(records, (record) => record)(query).map(({ item }) => item.names[0]);
}

describe('createSearch', () => {
  test.each([
    ['ReCLoSeR', 'Recloser'],
    ['réclosér', 'Recloser'],
    ['facade', 'Façade'],
    ['SF₆', 'SF6 breaker'],
    ['５２－Ｌ１', '52-L1'],
    ['52l1', '52-L1'],
    ['  52 l1 ', '52-L1'],
    ['52–L1', '52-L1'],
    ['ctl1', 'CT-L1'],
    ['bus bar', 'Busbar'],
    ['deadend', 'Dead-End Structure'],
    ['switches', 'Disconnect Switch'],
    ['batteries', 'Station Battery'],
    ['xfmr diff', 'Transformer Differential Relay'],
    ['earth grid', 'Ground Grid'],
    ['relay distance', 'Distance Relay'],
  ])('matches "%s" to "%s"', (query, name) => {
    expect(findNames([{ names: [name] }, { names: ['Lattice Tower'] }], query)).toEqual([name]);
  });

  test.each([
    ['ct', 'Shunt Reactor'],
    ['bus', 'Control Building'],
    ['2', '52-L1'],
    ['distance tower', 'Distance Relay'],
    ['.*', 'Distance Relay'],
    ['constructor', 'Distance Relay'],
  ])('does not match "%s" to "%s"', (query, name) => {
    expect(findNames([{ names: [name] }], query)).toEqual([]);
  });

  test('ranks exact matches, then names, then aliases, then details', () => {
    const records = [
      { names: ['Detail'], details: ['Clean the bus'] },
      { names: ['Partial alias'], aliases: ['station bus'] },
      { names: ['Bushing'] },
      { names: ['Bus relay'] },
      { names: ['Exact alias'], aliases: ['bus'] },
      { names: ['Bus'] },
    ];

    expect(findNames(records, 'bus')).toEqual([
      'Bus',
      'Exact alias',
      'Bus relay',
      'Bushing',
      'Partial alias',
      'Detail',
    ]);
  });

  test('reports the detail that contains every term', () => {
    const search = createSearch(['Breaker'], (name) => ({
      names: [name],
      details: ['Time the first trip', 'Test each trip coil', 'Clean the tank'],
    }));

    expect(search('trip coil')[0].detail).toBe('Test each trip coil');
  });

  test('does not match terms that are spread over two details', () => {
    expect(
      findNames([{ names: ['Breaker'], details: ['Time the first trip', 'Clean the tank'] }], 'trip tank'),
    ).toEqual([]);
  });

  test('lists every item in order for a blank query', () => {
    expect(findNames([{ names: ['B'] }, { names: ['A'] }], ' ')).toEqual(['B', 'A']);
  });

  test('matches nothing above the query length limit', () => {
    const name = 'a'.repeat(MAX_QUERY_LENGTH + 1);

    expect(findNames([{ names: [name] }], name.slice(1))).toEqual([name]);
    expect(findNames([{ names: [name] }], name)).toEqual([]);
  });

  test('builds the index once, on the first query that is not blank', () => {
    const getFields = jest.fn((name: string) => ({ names: [name] }));
    const search = createSearch(['Bus'], getFields);

    search('');
    expect(getFields).not.toHaveBeenCalled();
    search('b');
    search('bu');
    expect(getFields).toHaveBeenCalledTimes(1);
  });

  test('matches any text that contains a letter to itself exactly', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 30 }), fc.string({ maxLength: 30 }), (prefix, suffix) => {
        const name = `${prefix}a${suffix}`;
        expect(createSearch([name], () => ({ names: [name] }))(name)).toEqual([{ item: name, rank: 0 }]);
      }),
      { seed: 1 },
    );
  });
});
