import { useState, type ReactNode } from 'react';

import { useCloseScreen } from '@/components/hooks/useCloseScreen';

import { ActionButton } from './ActionButton';
import { DeleteSheet, type Deletion } from './DeleteSheet';

type Props = { deletion: Deletion };

/** Asks first, then deletes the record that the screen shows and closes the screen. */
export function DeleteButton({ deletion }: Props): ReactNode {
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionButton
        label="Delete"
        accessibilityLabel={`Delete ${deletion.noun}`}
        icon="trash-outline"
        variant="destructiveText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteSheet
          deletion={deletion}
          onDeleted={closeScreen}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
