import type { ReactNode } from 'react';

import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { RoundIconButton } from '@/components/ui/RoundIconButton';

import { HeaderBar } from './HeaderBar';

type Props = {
  title: string;
  action?: ReactNode;
  /** Defaults to closing the screen. */
  onBack?: () => void;
};

export function StackHeader({ title, action, onBack }: Props): ReactNode {
  const closeScreen = useCloseScreen();

  return (
    <HeaderBar
      title={title}
      leading={<RoundIconButton label="Back" icon="chevron-back" onPress={onBack ?? closeScreen} />}
      trailing={action}
    />
  );
}
