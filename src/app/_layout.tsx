import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationTapGuard } from '@/components/shell/NavigationTapGuard';
import { useStackOptions } from '@/components/shell/useStackOptions';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { useAppSettingsStore } from '@/store/hooks';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** Exactly one guard is true at a time, so no link or Back press leaves the first-run order. */
export default function RootStackLayout(): ReactNode {
  const { colors, isDark } = useDisplay();
  const stackOptions = useStackOptions();
  const isSafetyAcknowledged = useAppSettingsStore(
    (state) => state.settings.safetyAcknowledgedAt !== null,
  );
  const hasSeenSetup = useAppSettingsStore((state) => state.settings.hasSeenSetup);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={!isSafetyAcknowledged}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={isSafetyAcknowledged && !hasSeenSetup}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={isSafetyAcknowledged && hasSeenSetup}>
          <Stack.Screen name="(main)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
      </Stack>
      <NavigationTapGuard />
    </ThemeProvider>
  );
}
