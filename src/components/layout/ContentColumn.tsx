import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

/** The horizontal margins and maximum width of screen content. */
export function useColumnStyle(): StyleProp<ViewStyle> {
  const { isLargeText } = useDisplay();
  return [styles.column, isLargeText && styles.narrowPadding];
}

export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useColumnStyle(), style]} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
  },
  narrowPadding: { paddingHorizontal: SPACING.xs },
});
