import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EnergyBattery } from '@/components/checkIn/EnergyBattery';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { ActionButton } from '@/components/ui/ActionButton';
import { ContentRow } from '@/components/ui/ContentRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/layout';
import { ENERGY_SUMMARIES } from '@/lib/plan/labels';
import type { CheckInScore } from '@/lib/plan/schema';

type Props = { energy: CheckInScore };

export function EnergySummaryCard({ energy }: Props): ReactNode {
  const { isNarrow } = useDisplay();

  return (
    <SurfaceCard style={styles.card}>
      {!isNarrow && <EnergyBattery energy={energy} />}
      <View style={styles.content}>
        <ContentRow
          title={ENERGY_SUMMARIES[energy]}
          subtitle="Do any, or none"
          trailing={
            <ActionButton
              label="Update"
              accessibilityLabel="Update check-in"
              variant="text"
              isCompact
              onPress={() => router.navigate('/check-in')}
            />
          }
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm + 2 },
  content: { flex: 1 },
});
