import { isAppIconName, type AppIconName } from '@/components/ui/AppIcon';
import type { IconBadgeProps } from '@/components/ui/IconBadge';
import type { Activity, ActivityCategory } from '@/lib/activity/schema';

export const ACTIVITY_CATEGORY_ICONS: Record<ActivityCategory, AppIconName> = {
  mind: 'cloud-outline',
  movement: 'walk-outline',
  recovery: 'bed-outline',
  joy: 'sparkles-outline',
};

/** An unknown icon name, which a backup may contain, falls back to the category's icon. */
export function getActivityBadge(activity: Activity | undefined): IconBadgeProps {
  if (!activity) {
    return { icon: 'remove-outline' };
  }
  const iconName = `${activity.icon}-outline`;
  return {
    icon: isAppIconName(iconName) ? iconName : ACTIVITY_CATEGORY_ICONS[activity.category],
    tone: activity.category,
  };
}
