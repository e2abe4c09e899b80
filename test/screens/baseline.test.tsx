import { screen } from '@testing-library/react-native';

import { ITEM_LABELS } from '@/lib/monitor/labels';

import { buildBaseline } from '../builders';
import { renderApp, renderMonitor } from '../renderApp';
import { pressButton, selectRadio } from '../userActions';

describe('baseline', () => {
  it.each(['/monitor/entry', '/monitor/compare', '/monitor/summary'])(
    'is required before %s',
    async (initialUrl) => {
      await renderApp({ initialUrl });

      expect(screen.getByRole('button', { name: 'Save baseline' })).toBeOnTheScreen();
    },
  );

  it('leads to "Log today" once all 12 items are rated', async () => {
    await renderApp();
    await pressButton('Set up baseline');

    for (const itemLabel of Object.values(ITEM_LABELS)) {
      await selectRadio(new RegExp(`^${itemLabel}, 0`));
    }
    await pressButton('Save baseline');

    expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
  });

  it('marks each unrated item when it is incomplete', async () => {
    await renderApp({ initialUrl: '/monitor' });
    await selectRadio(/^Fatigue, 0/);

    await pressButton('Save baseline');

    expect(screen.getAllByText('Needs a rating')).toHaveLength(11);
  });

  it('clears the mark of each item that is then rated', async () => {
    await renderApp({ initialUrl: '/monitor' });
    await pressButton('Save baseline');

    await selectRadio(/^Fatigue, 0/);
    await selectRadio(/^Nausea, 0/);

    expect(screen.getAllByText('Needs a rating')).toHaveLength(10);
  });

  it('shows both dates in Compare after an edit', async () => {
    await renderMonitor();
    await pressButton(/^Your baseline/);
    await selectRadio(/^Fatigue, 2/);
    await pressButton('Save baseline');

    await pressButton('Compare');

    expect(screen.getByText('Baseline, 16 Feb, edited 9 Mar')).toBeOnTheScreen();
  });
});

it.each([
  ['without', null],
  ['with', buildBaseline()],
])('says that the care team cannot see entries, %s a baseline', async (_state, baseline) => {
  await renderMonitor({ baseline });

  expect(screen.getByText("Your care team can't see these entries.")).toBeOnTheScreen();
});
