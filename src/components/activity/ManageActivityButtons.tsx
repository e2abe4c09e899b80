import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EqualColumns } from '@/components/ui/EqualColumns';
import type { Activity } from '@/lib/activity/schema';
import { useActivityStore, useSnackbarStore } from '@/store/hooks';

type Props = { activity: Activity; isHidden: boolean };

/** Hide or Show for a starter; Edit and Delete for a custom activity. */
export function ManageActivityButtons({ activity: { id, isStarter }, isHidden }: Props): ReactNode {
  const setActivityHidden = useActivityStore((state) => state.setActivityHidden);
  const deleteActivity = useActivityStore((state) => state.deleteActivity);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();

  async function toggleHidden(): Promise<void> {
    if (await attemptSave(() => setActivityHidden(id, !isHidden))) {
      showMessage({ text: isHidden ? 'This can be suggested again' : "This won't be suggested" });
    }
  }

  if (isStarter) {
    return (
      <ActionButton
        label={isHidden ? 'Show in suggestions' : 'Hide from suggestions'}
        variant="text"
        onPress={toggleHidden}
      />
    );
  }
  return (
    <EqualColumns>
      <ActionButton
        label="Edit"
        accessibilityLabel="Edit activity"
        icon="create-outline"
        variant="text"
        onPress={() => router.navigate({ pathname: '/activities/edit', params: { id } })}
      />
      <DeleteButton
        deletion={{
          noun: 'activity',
          consequence: 'Times you did it stay in History, without its name.',
          deleteRecord: () => deleteActivity(id),
        }}
      />
    </EqualColumns>
  );
}
