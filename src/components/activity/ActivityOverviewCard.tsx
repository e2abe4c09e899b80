import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryScene } from '@/components/artwork/CategoryScene';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/layout';
import { ACTIVITY_CATEGORY_LABELS, ENERGY_LEVEL_LABELS } from '@/lib/activity/labels';
import type { Activity } from '@/lib/activity/schema';

import { getActivityBadge } from './activityIcons';

type Props = { activity: Activity; isHidden: boolean };

export function ActivityOverviewCard({ activity, isHidden }: Props): ReactNode {
  return (
    <IllustratedCard
      artwork={<CategoryScene category={activity.category} />}
      title={activity.title}
    >
      <View style={styles.pills}>
        <StatusPill
          icon={getActivityBadge(activity).icon}
          label={ACTIVITY_CATEGORY_LABELS[activity.category]}
        />
        <StatusPill icon="time-outline" label={`${activity.minutes} min`} />
        <StatusPill
          icon="flash-outline"
          label={`${ENERGY_LEVEL_LABELS[activity.energyLevel]} energy`}
        />
        {isHidden && <StatusPill icon="eye-off-outline" label="Hidden" />}
      </View>
    </IllustratedCard>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
