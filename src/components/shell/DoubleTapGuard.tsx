import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Blocks touches briefly after a screen opens or closes, so a second tap cannot hit the next
 * screen.
 */
export function DoubleTapGuard(): ReactNode {
  const routePath = useSegments().join('/');
  const screenKey = routePath.includes('(tabs)') ? '(tabs)' : routePath;
  const [settledScreenKey, setSettledScreenKey] = useState(screenKey);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledScreenKey(screenKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [screenKey]);

  return (
    screenKey !== settledScreenKey && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
