import type { ReactNode } from 'react';

import { EmptyStateScene } from '@/components/artwork/EmptyStateScene';
import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedCard } from '@/components/ui/IllustratedCard';

import { ScreenLayout } from './ScreenLayout';
import { StackHeader } from './StackHeader';

type Props = { title: string };

export function MissingRecordScreen({ title }: Props): ReactNode {
  const closeScreen = useCloseScreen();

  return (
    <ScreenLayout eventName={null} header={<StackHeader title={title} />}>
      <IllustratedCard
        artwork={<EmptyStateScene subject="magnifier" />}
        title="This isn't here any more"
        description="It may have been deleted."
      >
        <ActionButton label="Go back" variant="tonal" onPress={closeScreen} />
      </IllustratedCard>
    </ScreenLayout>
  );
}
