import { groupBy } from '@/utils/group-by';

import { type CatalogComponent, componentSchema } from './catalog-schema';
import { components, findComponent } from './components';
import { formatCitation, standards } from './standards';

const citations = standards.map(formatCitation);

function countWords(text: string) {
  return text.split(/\s+/).length;
}

/** Accepts a clause, table or version after the citation, but not more digits: "IEEE 1818" does not cite "IEEE 18". */
function startsWithCitation(source: string) {
  return citations.some((citation) => source.startsWith(citation) && !/^\w/.test(source.slice(citation.length)));
}

/** Returns the card's sentences in lowercase, without operator note labels or final periods. */
function getSentences(component: CatalogComponent) {
  return [
    component.function,
    ...component.codeRefs.map(({ governs }) => governs),
    ...component.maintenance.flatMap(({ task, note }) => (note ? [task, note] : [task])),
    ...component.failureModes.flatMap(({ cause, symptom, consequence }) => [cause, symptom, consequence]),
    ...component.safety,
    component.operatorNotes.replace(/^\w+: /gm, ''),
  ].flatMap((text) => text.toLowerCase().replace(/\.$/, '').split(/\.\s+/));
}

describe.each(components)('$id', (component) => {
  test('matches the schema', () => {
    expect(componentSchema.parse(component)).toEqual(component);
  });

  test('describes its function in 60 to 130 words', () => {
    expect(countWords(component.function)).toBeGreaterThanOrEqual(60);
    expect(countWords(component.function)).toBeLessThanOrEqual(130);
  });

  test('has at least 50 words of operator notes', () => {
    expect(countWords(component.operatorNotes)).toBeGreaterThanOrEqual(50);
  });

  test('labels each paragraph of its operator notes', () => {
    const labels = component.operatorNotes.split('\n\n').map((paragraph) => paragraph.split(': ')[0]);

    expect(labels).toEqual(['Normal', 'Alarm', 'Do', 'Never']);
  });

  test('negates every sentence after the first in the Never paragraph', () => {
    const [, neverParagraph] = component.operatorNotes.split('Never: ');
    const [, ...laterSentences] = neverParagraph.split(/[.;]\s+/);

    expect(laterSentences.filter((sentence) => !/^(do not|never) /i.test(sentence))).toEqual([]);
  });

  test('cites only registered standards, each once', () => {
    const cardCitations = component.codeRefs.map(formatCitation);

    expect(cardCitations).toEqual([...new Set(cardCitations)].filter((citation) => citations.includes(citation)));
  });

  test('cites IEEE, IEC, NFPA or NERC', () => {
    expect(component.codeRefs.map(({ body }) => body)).toContainEqual(expect.stringMatching(/^(IEEE|IEC|NFPA|NERC)$/));
  });

  test('attributes maintenance intervals only to registered standards', () => {
    const sources = component.maintenance.flatMap((task) => (task.basis === 'practice' ? [] : [task.source]));

    expect(sources.filter((source) => !startsWithCitation(source))).toEqual([]);
  });

  test('relates only to other existing components, each once', () => {
    const validIds = [...new Set(component.relatedIds)].filter((id) => id !== component.id && findComponent(id));

    expect(component.relatedIds).toEqual(validIds);
  });
});

test('no sentence appears on two cards', () => {
  const occurrences = components.flatMap((component) =>
    [...new Set(getSentences(component))].map((sentence) => ({ componentId: component.id, sentence })),
  );
  const occurrencesBySentence = groupBy(occurrences, ({ sentence }) => sentence);

  expect([...occurrencesBySentence.values()].filter((group) => group.length > 1)).toEqual([]);
});
