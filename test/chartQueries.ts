import { screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

/** Returns the point count of each unbroken run in the line that the item's chart draws. */
export function getDrawnRunLengths(itemKey) {
  const chart = within(screen.getByTestId(`${itemKey}-comparison`)).getByRole('image');
  const { d: pathData } = within(chart).UNSAFE_getByType(Path).props;
  return pathData
    .split('M')
    .slice(1)
    .map((run) => run.split('L').length);
}

/** `markName` is "dot", "missing-day" or "treatment-day". */
export function listChartMarks(itemKey, markName) {
  return screen
    .queryAllByTestId(`${itemKey}-${markName}`, { includeHiddenElements: true })
    .map((mark) => mark.props);
}
