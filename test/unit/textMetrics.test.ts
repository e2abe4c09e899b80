import { getTextMetrics } from '@/lib/textMetrics';

it.each([
  [1, 17],
  [2, 31],
  [3.571, 53],
])('renders body text at font scale %d as %d points', (fontScale, expectedSize) => {
  expect(getTextMetrics(17, fontScale).fontSize * fontScale).toBeCloseTo(expectedSize, 1);
});
