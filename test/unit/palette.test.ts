import { hex as getContrastRatio } from 'wcag-contrast';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

const TONES = ['primary', 'error', 'mind', 'movement', 'recovery', 'joy', 'monitor'];
const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TEXT_COLORS = ['textPrimary', 'textSecondary'];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs([...TEXT_COLORS, ...TONES, 'selectedRating'], SURFACES),
  ...TONES.flatMap((tone) => listPairs([tone, ...TEXT_COLORS], [`${tone}Container`])),
  ...listPairs(['textPrimary'], ['rating0', 'rating1', 'rating2', 'rating3', 'rating4']),
  ...listPairs(['onPrimary'], ['primary', 'error']),
  ['onSelectedRating', 'selectedRating'],
  ['onSnackbar', 'snackbar'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  function listPairsBelow(minRatio, pairs) {
    return pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < minRatio,
    );
  }

  it('gives text a contrast of at least 4.5', () => {
    expect(listPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it('gives control outlines a contrast of at least 3', () => {
    expect(listPairsBelow(3, listPairs(['controlOutline'], SURFACES))).toEqual([]);
  });
});
