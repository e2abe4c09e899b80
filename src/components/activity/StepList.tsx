import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/layout';
import type { Activity } from '@/lib/activity/schema';

type Props = { activity: Activity };

export function StepList({ activity: { steps, category } }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();

  return steps.map((step, index) => (
    <View key={index} accessible style={[styles.step, !isLargeText && styles.row]}>
      <View style={[styles.number, { backgroundColor: colors[`${category}Container`] }]}>
        <AppText variant="secondaryBold" color={category}>
          {isLargeText ? `Step ${index + 1}` : index + 1}
        </AppText>
      </View>
      <AppText style={styles.text}>{step}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', columnGap: SPACING.md },
  row: { flexDirection: 'row' },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.xs + 1,
    borderRadius: RADII.field,
  },
  text: { paddingTop: 2 },
});
