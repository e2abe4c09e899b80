import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePendingAction } from '@/components/hooks/usePendingAction';
import { SPACING } from '@/constants/layout';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';

type Props = {
  title: string;
  description: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
  children?: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { isBusy, runAction } = usePendingAction();

  return (
    <BottomSheet title={title} description={description} onClose={() => runAction(onCancel)}>
      {children}
      <View style={{ gap: SPACING.sm }}>
        <ActionButton
          label={confirmLabel}
          variant="destructive"
          isDisabled={isConfirmDisabled}
          onPress={() => runAction(onConfirm)}
        />
        <ActionButton
          label="Cancel"
          variant="outlined"
          isDisabled={isBusy}
          onPress={() => runAction(onCancel)}
        />
      </View>
    </BottomSheet>
  );
}
