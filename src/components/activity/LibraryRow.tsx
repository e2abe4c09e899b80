import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { describeActivity, ENERGY_LEVEL_LABELS } from '@/lib/activity/labels';
import type { LibraryItem } from '@/lib/activity/library';

import { getActivityBadge } from './activityIcons';

type Props = { item: LibraryItem };

export const LibraryRow = memo(function LibraryRow({
  item: { activity, isHidden },
}: Props): ReactNode {
  const details = [
    isHidden && 'Hidden',
    describeActivity(activity),
    ENERGY_LEVEL_LABELS[activity.energyLevel],
    !activity.isStarter && 'Yours',
  ];

  return (
    <LinkRow
      title={activity.title}
      subtitle={details.filter(Boolean).join(' · ')}
      badge={isHidden ? { icon: 'eye-off-outline' } : getActivityBadge(activity)}
      railTone={isHidden ? undefined : activity.category}
      onPress={() => router.navigate({ pathname: '/activities/[id]', params: { id: activity.id } })}
    />
  );
});
