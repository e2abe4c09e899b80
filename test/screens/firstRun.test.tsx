import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeStorage } from '../fakes/storage';
import { renderApp } from '../renderApp';
import { openLink, pressButton, pressControl, toggleCheckbox } from '../userActions';

/** One URL per route file, so that a new route without a guard fails a test. */
const ROUTE_URLS = readdirSync('src/app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => `/${path.replace(/\(tabs\)\/|(index)?\.tsx$/g, '')}`);

function renderFreshInstall(initialUrl) {
  return renderApp({ initialUrl, storage: createFakeStorage() });
}

describe('safety introduction', () => {
  it.each(ROUTE_URLS)('is shown on a launch from the link %s', async (url) => {
    await renderFreshInstall(url);

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('stays on screen when a link arrives', async () => {
    await renderFreshInstall();

    await openLink('/check-in');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('has no screen behind it for Back to reach', async () => {
    await renderFreshInstall('/plan');

    expect(router.canGoBack()).toBe(false);
  });

  it('is followed by setup after a restart', async () => {
    const { restartApp } = await renderFreshInstall();
    await pressButton('I understand');

    await restartApp();

    expect(screen.getByText('Make it yours')).toBeOnTheScreen();
  });
});

describe('setup', () => {
  it('stores the chosen preferences', async () => {
    const { loadCollections } = await renderFreshInstall();
    await pressButton('I understand');

    await toggleCheckbox('Joy');
    await pressButton('Shorter');
    await pressButton('Save and continue');

    expect((await loadCollections()).settings).toMatchObject({
      preferredCategories: ['joy'],
      maxMinutes: 15,
      setupDeferred: false,
    });
  });

  it('keeps an analytics opt-out when it is skipped', async () => {
    const { services } = await renderFreshInstall();
    await pressButton('I understand');

    await pressControl('switch', 'Share anonymous app use');
    await pressButton('Skip for now');
    await pressButton('Check in');

    expect(services.analytics.events).toEqual([]);
  });
});
