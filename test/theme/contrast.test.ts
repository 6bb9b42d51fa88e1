import { wcagContrast } from 'culori';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const PAGE_BACKGROUNDS = ['pageTop', 'pageBottom', 'panel', 'card', 'control'];
const BACKGROUNDS_BY_TEXT_ROLE = {
  text: [
    ...PAGE_BACKGROUNDS,
    'accentTint',
    'dangerTint',
    'warningTint',
    'successTint',
  ],
  textMuted: [...PAGE_BACKGROUNDS, 'accentTint'],
  accentText: [...PAGE_BACKGROUNDS, 'accentTint'],
  danger: [...PAGE_BACKGROUNDS, 'dangerTint'],
  warning: ['warningTint'],
  success: ['successTint'],
  onAccent: ['accent', 'bar'],
  onBar: ['bar'],
  onStage: ['stage'],
  onStageMuted: ['stage'],
};

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_mode, colors) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_ROLE))(
    '%s has 4.5:1 contrast on each of its backgrounds',
    (textRole, backgroundRoles) => {
      const failingRoles = backgroundRoles.filter(
        role => wcagContrast(colors[textRole], colors[role]) < 4.5,
      );
      expect(failingRoles).toEqual([]);
    },
  );
});
