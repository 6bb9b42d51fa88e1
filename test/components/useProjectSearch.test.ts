import { act, renderHook } from '@testing-library/react-native';
import { useProjectSearch } from '../../src/screens/gallery/useProjectSearch';

const DUSK = { id: '1', name: 'Dusk' };
const DAWN = { id: '2', name: 'Dawn' };

test.each([
  [
    'a new design that it would hide',
    '',
    [{ id: '3', name: 'Untitled' }, DUSK, DAWN],
  ],
  ['a rename that it would hide', '', [{ ...DUSK, name: 'Evening' }, DAWN]],
  ['a copy that matches', 'dusk', [{ id: '3', name: 'Dusk copy' }, DUSK, DAWN]],
  ['an edit', 'dusk', [{ ...DUSK, revision: 2 }, DAWN]],
  ['a deletion', 'dusk', [DAWN]],
])('after %s, the query "dusk" is %j', (_change, expected, summaries) => {
  const { result, rerender } = renderHook(useProjectSearch, {
    initialProps: [DUSK, DAWN],
  });
  act(() => result.current.setQuery('dusk'));

  rerender(summaries);

  expect(result.current.query).toBe(expected);
});
