import fc from 'fast-check';

import { getContrastRatio, getReadableTextColor } from '@/lib/contrast';

import { darkTheme, lightTheme } from './theme';

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'warning', 'danger', 'success'];
const BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];

it.each([lightTheme, darkTheme])(
  'has readable text on every background in the $scheme theme',
  ({ colors }) => {
    const ratios = TEXT_COLORS.flatMap((text) =>
      BACKGROUNDS.map((background) => getContrastRatio(colors[text], colors[background])),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);

it('finds readable badge text for any line colour', () => {
  const colors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(colors, (color) => {
      expect(getContrastRatio(color, getReadableTextColor(color))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1 },
  );
});
