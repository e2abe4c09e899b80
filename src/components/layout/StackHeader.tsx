import type { ReactNode } from 'react';

import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { RoundIconButton } from '@/components/ui/RoundIconButton';

import { HeaderBar } from './HeaderBar';

type Props = { title: string; action?: ReactNode };

export function StackHeader({ title, action }: Props): ReactNode {
  const closeScreen = useCloseScreen();

  return (
    <HeaderBar
      title={title}
      leading={<RoundIconButton label="Back" icon="chevron-back" onPress={closeScreen} />}
      trailing={action}
    />
  );
}
