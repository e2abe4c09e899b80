import { screen } from '@testing-library/react-native';

import { renderApp, renderMonitor } from '../renderApp';
import { pickDate, pressButton } from '../userActions';

it('stores today and an earlier day in date order', async () => {
  const { loadCollections } = await renderMonitor();
  await pressButton(/^Treatment days/);

  await pressButton('Mark today');
  await pickDate('Mark an earlier day', '2027-02-16');

  expect((await loadCollections()).treatmentDates).toEqual(['2027-02-16', '2027-03-09']);
});

it('removes a marked day', async () => {
  const { loadCollections } = await renderMonitor({ treatmentDates: ['2027-02-16', '2027-03-08'] });
  await pressButton(/^Treatment days/);

  await pressButton('Remove Monday 8 March');

  expect((await loadCollections()).treatmentDates).toEqual(['2027-02-16']);
});

it('does not count a marker as a recorded day', async () => {
  await renderMonitor({ treatmentDates: ['2027-03-08'] });

  expect(screen.getByText('3 Mar – 9 Mar (0 of 7 days recorded)')).toBeOnTheScreen();
});

it('sends no analytics event', async () => {
  const { services } = await renderApp({ initialUrl: '/monitor/treatment-days' });

  await pressButton('Mark today');

  expect(services.analytics.events).toEqual([]);
});
