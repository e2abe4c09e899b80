import type { ReactNode } from 'react';

import { getActivityBadge } from '@/components/activity/activityIcons';
import type { AppIconName } from '@/components/ui/AppIcon';
import { CardListRow } from '@/components/ui/CardListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { describeActivity, getActivityTitle } from '@/lib/activity/labels';
import { PLAN_ITEM_STATE_LABELS } from '@/lib/plan/labels';
import type { PlanItem, PlanItemState } from '@/lib/plan/schema';
import { useActivity } from '@/store/hooks';

import { SwappedItemRow } from './SwappedItemRow';

type Props = {
  item: PlanItem;
  /** Replaces the state label. */
  action?: ReactNode;
  children?: ReactNode;
};

const STATE_ICONS: Record<PlanItemState, AppIconName> = {
  suggested: 'ellipse-outline',
  inProgress: 'time-outline',
  done: 'checkmark',
  partial: 'contrast',
  skipped: 'play-skip-forward-outline',
  rested: 'moon-outline',
  swapped: 'swap-horizontal',
};

export function PlanItemRow({ item, action, children }: Props): ReactNode {
  const activity = useActivity(item.activityId);
  const title = getActivityTitle(activity);
  const badge = getActivityBadge(activity);
  const statePill = (
    <StatusPill label={PLAN_ITEM_STATE_LABELS[item.state]} icon={STATE_ICONS[item.state]} />
  );

  if (item.state === 'swapped') {
    return <SwappedItemRow title={title} icon={badge.icon} trailing={statePill} />;
  }
  return (
    <CardListRow
      title={title}
      subtitle={
        action && item.state === 'inProgress'
          ? PLAN_ITEM_STATE_LABELS.inProgress
          : activity && describeActivity(activity)
      }
      badge={badge}
      railTone={badge.tone}
      trailing={action || statePill}
    >
      {children}
    </CardListRow>
  );
}
