import { getActivityBadge } from '@/components/activity/activityIcons';
import { FEELING_ICONS } from '@/components/reflection/feelingIcons';
import type { IconBadgeProps } from '@/components/ui/IconBadge';
import { findActivity } from '@/lib/activity/catalog';
import type { Activity } from '@/lib/activity/schema';
import { describeHistoryItem } from '@/lib/history/describeHistoryItem';
import type { HistoryItem } from '@/lib/history/historyItems';
import { useActivityStore } from '@/store/hooks';

function getItemBadge({ type, record }: HistoryItem, customActivities: Activity[]): IconBadgeProps {
  switch (type) {
    case 'checkIn':
      return { icon: 'flash-outline', tone: 'primary' };
    case 'plan':
      return record.isRestDay
        ? { icon: 'moon-outline', tone: 'recovery' }
        : { icon: 'list-outline', tone: 'primary' };
    case 'session':
      return getActivityBadge(findActivity(customActivities, record.activityId));
    case 'reflection':
      return { icon: `${FEELING_ICONS[record.feeling]}-outline`, tone: 'mind' };
    case 'baseline':
      return { icon: 'flag-outline', tone: 'mind' };
    case 'monitorEntry':
      return { icon: 'clipboard-outline', tone: 'monitor' };
  }
}

export function useHistoryRowContent(item: HistoryItem): {
  title: string;
  subtitle: string;
  badge: IconBadgeProps;
} {
  const customActivities = useActivityStore((state) => state.activities);
  return {
    ...describeHistoryItem(item, customActivities),
    badge: getItemBadge(item, customActivities),
  };
}
