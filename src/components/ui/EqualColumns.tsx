import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { SPACING } from '@/constants/layout';

type Props = { children: ReactNode; gap?: number };

/** Lays out `children` side by side at equal width, or stacked at large text sizes. */
export function EqualColumns({ children, gap = SPACING.sm }: Props): ReactNode {
  const { isLargeText } = useDisplay();

  if (isLargeText) {
    return <View style={{ gap }}>{children}</View>;
  }
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
