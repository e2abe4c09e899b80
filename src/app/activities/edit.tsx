import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ActivityEditor } from '@/components/activity/editor/ActivityEditor';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { findById } from '@/lib/records';
import { useActivityStore } from '@/store/hooks';

export default function EditActivityRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const activity = useActivityStore((state) => findById(state.activities, id));

  return activity ? (
    <ActivityEditor key={activity.id} activity={activity} />
  ) : (
    <MissingRecordScreen title="Edit activity" />
  );
}
