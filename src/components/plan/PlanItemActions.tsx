import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { ActionButton } from '@/components/ui/ActionButton';
import type { AppIconName } from '@/components/ui/AppIcon';
import { SPACING } from '@/constants/layout';
import { getActivityTitle } from '@/lib/activity/labels';
import { canReopenItem, isOpenItem, type DismissedState } from '@/lib/plan/planItems';
import type { Plan, PlanItem } from '@/lib/plan/schema';
import { useActivity, usePlanStore, useSnackbarStore, useTimerStore } from '@/store/hooks';

type Props = { plan: Plan; item: PlanItem };

type ItemAction = { label: string; icon: AppIconName; write: () => Promise<void> };

export function PlanItemActions({ plan, item }: Props): ReactNode {
  const { isLargeText } = useDisplay();
  const title = getActivityTitle(useActivity(item.activityId));
  const hasTimer = useTimerStore((state) => state.timer?.planItemId === item.id);
  const swapItem = usePlanStore((state) => state.swapItem);
  const undoSwap = usePlanStore((state) => state.undoSwap);
  const dismissItem = usePlanStore((state) => state.dismissItem);
  const reopenItem = usePlanStore((state) => state.reopenItem);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();

  function showUndoMessage(text: string, undoChange: typeof undoSwap): void {
    const onPress = (): unknown => attemptSave(() => undoChange(plan.date, item.id));
    showMessage({ text, action: { label: 'Undo', onPress } });
  }

  async function swapWithUndo(): Promise<void> {
    const replacement = await swapItem(plan.date, item.id);
    if (replacement) {
      showUndoMessage(`Swapped for ${replacement.title}`, undoSwap);
    } else {
      showMessage({ text: 'No other suggestions right now' });
    }
  }

  async function dismissWithUndo(state: DismissedState, text: string): Promise<void> {
    await dismissItem(plan.date, item.id, state);
    showUndoMessage(text, reopenItem);
  }

  function listActions(): ItemAction[] {
    if (canReopenItem(plan, item)) {
      return [
        {
          label: 'Bring back',
          icon: 'arrow-undo-outline',
          write: () => reopenItem(plan.date, item.id),
        },
      ];
    }
    if (!isOpenItem(item) || hasTimer) {
      return [];
    }
    return [
      { label: 'Swap', icon: 'swap-horizontal', write: swapWithUndo },
      {
        label: 'Skip',
        icon: 'play-skip-forward-outline',
        write: () => dismissWithUndo('skipped', `Skipped ${title}`),
      },
      {
        label: 'Mark rest',
        icon: 'moon-outline',
        write: () => dismissWithUndo('rested', `Resting instead of ${title}`),
      },
    ];
  }

  const actions = listActions();
  if (actions.length === 0) {
    return null;
  }
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {actions.map(({ label, icon, write }) => (
        <ActionButton
          key={label}
          label={label}
          accessibilityLabel={`${label} ${title}`}
          icon={icon}
          variant={isLargeText ? 'outlined' : 'subtle'}
          isCompact
          onPress={() => attemptSave(write)}
          style={!isLargeText && styles.rowButton}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  rowButton: { flexGrow: 1 },
  stack: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
