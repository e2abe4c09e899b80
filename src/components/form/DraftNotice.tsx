import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardListRow } from '@/components/ui/CardListRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';

type Props = { onDiscard: () => void };

export function DraftNotice({ onDiscard }: Props): ReactNode {
  return (
    <SurfaceCard background="primaryContainer" isFullBleed>
      <CardListRow
        title="Your draft was kept"
        subtitle="It isn't saved yet"
        trailing={
          <ActionButton
            label="Discard"
            accessibilityLabel="Discard draft"
            variant="outlined"
            isCompact
            onPress={onDiscard}
          />
        }
      />
    </SurfaceCard>
  );
}
