import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { EqualColumns } from '@/components/ui/EqualColumns';

type Props = { title: string; onConfirm: () => void; onCancel: () => void; children: ReactNode };

/** The sheet around an inline date control. */
export function DatePickerSheet({ title, onConfirm, onCancel, children }: Props): ReactNode {
  return (
    <BottomSheet title={title} onClose={onCancel}>
      {children}
      <EqualColumns>
        <ActionButton label="Cancel" variant="outlined" onPress={onCancel} />
        <ActionButton label="Choose" onPress={onConfirm} />
      </EqualColumns>
    </BottomSheet>
  );
}
