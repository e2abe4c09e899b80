import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { SurfaceCard } from '@/components/ui/SurfaceCard';

type Props = { title: string; text: string };

/** Renders nothing when `text` is blank. */
export function TextCard({ title, text }: Props): ReactNode {
  return (
    text.trim() !== '' && (
      <SurfaceCard>
        <CardHeading>{title}</CardHeading>
        <AppText selectable>{text}</AppText>
      </SurfaceCard>
    )
  );
}
