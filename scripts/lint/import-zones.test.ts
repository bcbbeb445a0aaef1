import { findImportRestriction } from './import-zones';

test('a feature may import one that does not depend on it', () => {
  expect(findImportRestriction({ learn: ['quiz'], quiz: [] }, 'learn', 'quiz')).toBeUndefined();
});

test('an import that closes a cycle through a third feature is restricted', () => {
  const importsByFeature = { learn: ['quiz'], quiz: ['saved'], saved: ['learn'] };

  expect(findImportRestriction(importsByFeature, 'saved', 'learn')).toMatch('closes a cycle');
});

test('a base feature may import only the base features below it', () => {
  expect(findImportRestriction({}, 'station', 'catalog')).toBeUndefined();
  expect(findImportRestriction({}, 'station', 'scene')).toMatch('lower layer');
  expect(findImportRestriction({}, 'scene', 'quiz')).toMatch('lower layer');
});
