import { getEditorLayout } from '../../src/screens/editor/editorLayout';

test.each([
  [320, 568, 'stacked'],
  [699, 1000, 'stacked'],
  [700, 1000, 'inspector'],
  [568, 320, 'inspector'],
])('a window of %ix%i has the %s layout', (width, height, expectedKind) => {
  expect(getEditorLayout({ width, height }).kind).toBe(expectedKind);
});
