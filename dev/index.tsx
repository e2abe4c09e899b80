import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/createDeviceServices';
import type { Services } from '@/lib/services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createBrowserServices } from './browser/createBrowserServices';
import { simulateFontScale } from './browser/simulateFontScale';
import { storeFixture } from './fixtures/storeFixture';

function startApp(services: Services): void {
  registerRootComponent(() => <AppRoot services={services} />);
}

async function startBrowserPreview(): Promise<void> {
  const services = createBrowserServices();
  const url = new URL(window.location.href);
  const fixtureName = url.searchParams.get('fixture');
  const fontScale = Number(url.searchParams.get('fontScale'));

  if (fixtureName) {
    await storeFixture(fixtureName, services);
    // Without the parameter, a later reload keeps the changes made to the fixture.
    url.searchParams.delete('fixture');
    window.location.replace(url);
    return;
  }
  if (fontScale) {
    simulateFontScale(fontScale);
  }
  // Detaches inactive tabs, as on a phone. Otherwise they stay focusable behind the active one.
  enableScreens();
  startApp(services);
}

if (Platform.OS === 'web') {
  startBrowserPreview().catch((error: Error) => document.body.replaceChildren(error.message));
} else {
  startApp(createDeviceServices());
}
