import type { ReactNode } from 'react';

import { usePendingAction } from '@/components/hooks/usePendingAction';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { EqualColumns } from './EqualColumns';

type Props = {
  title: string;
  description: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
  children?: ReactNode;
};

/** Asks before a destructive action. Cancelling is unavailable once the action is running. */
export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { isPending, runAction } = usePendingAction();

  return (
    <BottomSheet title={title} description={description} onClose={() => runAction(onCancel)}>
      {children}
      <EqualColumns>
        <ActionButton label="Cancel" variant="outlined" isDisabled={isPending} onPress={onCancel} />
        <ActionButton
          label={confirmLabel}
          variant="destructive"
          isDisabled={isConfirmDisabled}
          onPress={() => runAction(onConfirm)}
        />
      </EqualColumns>
    </BottomSheet>
  );
}
