import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RoundIconButton } from '@/components/ui/RoundIconButton';

import { HeaderBar } from './HeaderBar';

type Props = { title: string; subtitle?: string; action?: ReactNode };

export function TabHeader({ title, subtitle, action }: Props): ReactNode {
  return (
    <HeaderBar
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          {action}
          <RoundIconButton
            label="Settings"
            icon="settings-outline"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    />
  );
}
