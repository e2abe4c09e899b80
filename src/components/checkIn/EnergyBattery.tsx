import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { CHECK_IN_SCORES, type CheckInScore } from '@/lib/plan/schema';

type Props = { energy: CheckInScore };

export function EnergyBattery({ energy }: Props): ReactNode {
  const { colors } = useDisplay();

  return (
    <View aria-hidden style={styles.battery}>
      <View
        style={[
          styles.body,
          { borderColor: colors.controlOutline, backgroundColor: colors.surface },
        ]}
      >
        {CHECK_IN_SCORES.map((score) => (
          <View
            key={score}
            style={[
              styles.cell,
              { backgroundColor: score <= energy ? colors.primary : colors.divider },
            ]}
          />
        ))}
      </View>
      <View style={[styles.terminal, { backgroundColor: colors.controlOutline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  battery: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  body: { flexDirection: 'row', gap: 2, padding: 4, borderWidth: 1.5, borderRadius: 9 },
  cell: { width: 10, height: 20, borderRadius: 4 },
  terminal: { width: 3, height: 10, borderRadius: 2 },
});
