import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../renderApp';
import { advanceTime, enterText, openTab, pressButton, selectRadio } from '../userActions';

/** Stops at the first frame after the press, before the router state changes. */
function pressTabWithoutWaiting(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

it('shows a pressed tab in the first frame', async () => {
  await renderApp();

  pressTabWithoutWaiting('Activities');

  expect(screen.getByRole('heading', { name: 'Activities' })).toBeOnTheScreen();
});

it('shows a record saved while History was hidden in its first frame', async () => {
  await renderApp();
  await advanceTime(1000);
  await pressButton(/^Reflect/);
  await selectRadio('Calm');
  await pressButton('Save reflection');

  pressTabWithoutWaiting('History');

  expect(screen.getByText('Reflection · Calm')).toBeOnTheScreen();
});

it('moves the router to a pressed tab', async () => {
  await renderApp();

  await openTab('Activities');

  expect(screen).toHavePathname('/activities');
});

it('ends on the second of two tabs pressed within one frame', async () => {
  await renderApp();

  pressTabWithoutWaiting('Activities');
  pressTabWithoutWaiting('History');
  await advanceTime(1000);

  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});

it('returns to Today on the system Back from another tab', async () => {
  await renderApp();
  await openTab('Activities');
  await openTab('History');

  await act(async () => router.back());

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('hides preloaded tabs from screen readers', async () => {
  await renderApp();

  await advanceTime(1000);

  expect(screen.getByText('No records yet', { includeHiddenElements: true })).not.toBeVisible();
});

it("keeps a tab's input while another tab is visible", async () => {
  await renderApp({ initialUrl: '/activities' });
  await enterText('Search activities', 'song');

  await openTab('Today');
  await openTab('Activities');

  expect(screen.getByLabelText('Search activities')).toHaveDisplayValue('song');
});

it('opens Today on Back from a screen that a link launched', async () => {
  await renderApp({ initialUrl: '/settings/privacy' });

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});
