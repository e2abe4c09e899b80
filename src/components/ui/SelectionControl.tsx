import type { ComponentProps, ReactNode } from 'react';

import { useServices } from '@/store/hooks';

import { Touchable } from './Touchable';

type Props = ComponentProps<typeof Touchable> & {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
};

/** A `Touchable` with a checked state and a light haptic. */
export function SelectionControl({ onPress, ...touchableProps }: Props): ReactNode {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playSelection();
    onPress();
  }

  return <Touchable {...touchableProps} onPress={handlePress} />;
}
