import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useAppSettingsStore } from '@/store/hooks';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** Every route but the two first-run ones. `Stack.Protected` guards only the routes it lists. */
const MAIN_ROUTE_NAMES = [
  '(tabs)',
  'activities/[id]',
  'activities/edit',
  'activities/new',
  'check-in',
  'history/record',
  'monitor/baseline',
  'monitor/compare',
  'monitor/entry',
  'monitor/question',
  'monitor/summary',
  'monitor/treatment-days',
  'plan',
  'reflection',
  'settings/contact',
  'settings/index',
  'settings/preferences',
  'settings/privacy',
  'timer',
  '+not-found',
];

/** Exactly one guard is true at a time, so no link or Back press leaves the first-run order. */
export default function RootStackLayout(): ReactNode {
  const { colors, isDark, isMotionReduced } = useDisplay();
  const isSafetyAcknowledged = useAppSettingsStore(
    (state) => state.settings.safetyAcknowledgedAt !== null,
  );
  const hasSeenSetup = useAppSettingsStore((state) => state.settings.hasSeenSetup);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        // Covers each screen that opens or closes. A switch between tabs keeps the same key.
        layout={({ state, children }) => (
          <>
            {children}
            <DoubleTapGuard contentKey={state.routes[state.index]?.key} />
          </>
        )}
      >
        <Stack.Protected guard={!isSafetyAcknowledged}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={isSafetyAcknowledged && !hasSeenSetup}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={isSafetyAcknowledged && hasSeenSetup}>
          {MAIN_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
