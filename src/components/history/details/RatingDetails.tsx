import type { ReactNode } from 'react';

import { RatingReadout } from '@/components/monitor/RatingReadout';
import { CardHeading } from '@/components/ui/CardHeading';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ITEM_GROUPS } from '@/lib/monitor/labels';
import type { RatingFormValues } from '@/lib/monitor/schema';

import { TextCard } from './TextCard';

type Props = { record: RatingFormValues };

export function RatingDetails({ record: { ratings, notes } }: Props): ReactNode {
  return (
    <>
      {ITEM_GROUPS.map(({ title, itemKeys }) => (
        <SurfaceCard key={title}>
          <CardHeading>{title}</CardHeading>
          <RatingReadout itemKeys={itemKeys} ratings={ratings} />
        </SurfaceCard>
      ))}
      <TextCard title="Notes" text={notes} />
    </>
  );
}
