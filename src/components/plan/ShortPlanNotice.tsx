import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyStateScene } from '@/components/artwork/EmptyStateScene';
import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { listActivities } from '@/lib/activity/catalog';
import { ITEM_COUNT_BY_ENERGY, listEligibleActivities } from '@/lib/plan/eligibility';
import { includesActivity, listUnswappedItems } from '@/lib/plan/planItems';
import type { DailyCheckIn, Plan } from '@/lib/plan/schema';
import { useActivityStore, useAppSettingsStore } from '@/store/hooks';

type Props = { plan: Plan; checkIn: DailyCheckIn };

/** Explains a plan that is empty, or short because no other activity is eligible. */
export function ShortPlanNotice({ plan, checkIn }: Props): ReactNode {
  const settings = useAppSettingsStore((state) => state.settings);
  const activities = listActivities(useActivityStore((state) => state.activities));
  const itemCount = listUnswappedItems(plan.items).length;
  const isEmpty = itemCount === 0;
  const isPoolExhausted = listEligibleActivities({ checkIn, settings, activities }).every(
    (activity) => includesActivity(plan.items, activity.id),
  );
  const isShort = isPoolExhausted && itemCount < ITEM_COUNT_BY_ENERGY[checkIn.energy];

  if (!isEmpty && !isShort) {
    return null;
  }
  const reason = isPoolExhausted
    ? `Nothing ${isEmpty ? '' : 'else '}fits your energy and your ${settings.maxMinutes}-minute limit. Hidden activities are left out.`
    : 'Update your check-in for new suggestions.';

  return (
    <IllustratedCard
      artwork={isEmpty && <EmptyStateScene subject="magnifier" />}
      title={isEmpty ? 'No suggestions today' : 'A shorter plan today'}
      description={`${reason} You can rest, or choose something yourself.`}
    >
      <ActionButton
        label="Browse activities"
        variant="tonal"
        onPress={() => router.dismissTo('/activities')}
      />
    </IllustratedCard>
  );
}
