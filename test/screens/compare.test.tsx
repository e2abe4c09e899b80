import { screen, within } from '@testing-library/react-native';

import { renderWithMinimalBackup } from '../backupFiles';
import { buildBaseline, buildMonitorEntry } from '../builders';
import { listChartMarks } from '../chartQueries';
import { renderApp } from '../renderApp';
import { pickDate, selectRadio, selectRadioInGroup } from '../userActions';

function renderCompare(collections) {
  return renderApp({
    initialUrl: '/monitor/compare',
    collections: { baseline: buildBaseline(), ...collections },
  });
}

function listCardTexts(itemKey) {
  return within(screen.getByTestId(`${itemKey}-comparison`))
    .getAllByText(/./)
    .map((text) => text.props.children);
}

it('shows the baseline beside the average of an imported backup', async () => {
  await renderWithMinimalBackup('/monitor/compare');

  expect(listCardTexts('fatigue')).toEqual([
    'Fatigue',
    'Baseline',
    '1',
    'Average',
    '2.2',
    '5 of 7 days',
  ]);
});

describe('fatigue 4, no entry, not rated, 4', () => {
  const monitorEntries = [
    buildMonitorEntry({ date: '2027-03-06', ratings: { fatigue: 4 } }),
    buildMonitorEntry({ date: '2027-03-08', ratings: { nausea: 1 } }),
    buildMonitorEntry({ date: '2027-03-09', ratings: { fatigue: 4 } }),
  ];

  it('averages 4.0 over 2 days', async () => {
    await renderCompare({ monitorEntries });

    expect(listCardTexts('fatigue').slice(-2)).toEqual(['4.0', '2 of 7 days']);
  });

  it('draws two dots at one height and none at 0', async () => {
    await renderCompare({ monitorEntries });

    const [firstDot, ...otherDots] = listChartMarks('fatigue', 'dot');
    expect(otherDots).toMatchObject([{ cy: firstDot.cy }]);
  });

  it('marks each unrated day, including adjacent ones at the edge', async () => {
    await renderCompare({ monitorEntries });

    expect(listChartMarks('fatigue', 'missing-day')).toHaveLength(5);
  });

  it('describes the missing days to a screen reader', async () => {
    await renderCompare({ monitorEntries });

    expect(screen.getByRole('image', { name: /^Fatigue/ })).toHaveAccessibleName(
      /6 Mar: 4\. 7 Mar: not recorded\. 8 Mar: not recorded\. 9 Mar: 4$/,
    );
  });

  it('shows "Not enough records" for the item rated once', async () => {
    await renderCompare({ monitorEntries });

    expect(listCardTexts('nausea').slice(-2)).toEqual(['Not enough records', '1 of 7 days']);
  });
});

describe('custom ranges', () => {
  async function selectRangeA(start, end) {
    await selectRadio('Custom');
    await selectRadioInGroup('Range A', 'Custom');
    await pickDate(/^First day, Range A/, start);
    await pickDate(/^Last day, Range A/, end);
  }

  it('charts two ranges of different lengths, each over its own days', async () => {
    await renderCompare();

    await selectRangeA('2027-02-01', '2027-02-03');

    expect(
      screen.getByRole('image', { name: /^Fatigue by day\. 1 Feb.* 3 Feb: not recorded$/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('image', { name: /^Fatigue by day\. 3 Mar.* 9 Mar: not recorded$/ }),
    ).toBeOnTheScreen();
  });

  it('shows an error for a reversed range', async () => {
    await renderCompare();

    await selectRangeA('2027-02-03', '2027-02-01');

    expect(screen.getByText(/^The first day is after the last day/)).toBeOnTheScreen();
  });

  it('shows no comparison for a reversed range', async () => {
    await renderCompare();

    await selectRangeA('2027-02-03', '2027-02-01');

    expect(screen.queryByTestId('fatigue-comparison')).toBeNull();
  });
});

describe('treatment days', () => {
  it('marks them in the chart', async () => {
    await renderCompare({ treatmentDates: ['2027-02-11', '2027-03-04'] });

    expect(listChartMarks('fatigue', 'treatment-day')).toHaveLength(1);
  });

  it('compares the previous cycle with the days since the last treatment', async () => {
    await renderCompare({ treatmentDates: ['2027-02-11', '2027-03-04'] });

    await selectRadio('Custom');
    await selectRadioInGroup('Range A', 'Previous cycle');
    await selectRadioInGroup('Range B', 'Since last treatment');

    expect(screen.getByText('11 Feb – 3 Mar (0 of 21 days recorded)')).toBeOnTheScreen();
    expect(screen.getByText('4 Mar – 9 Mar (0 of 6 days recorded)')).toBeOnTheScreen();
  });
});
