import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { contentKey: string | undefined; isActiveOnMount?: boolean };

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent briefly when `contentKey` changes, so a second tap cannot hit new content. */
export function DoubleTapGuard({ contentKey, isActiveOnMount }: Props): ReactNode {
  const [debouncedKey, setDebouncedKey] = useState(isActiveOnMount ? null : contentKey);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);

  return (
    contentKey !== debouncedKey && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
