import type { ReactNode } from 'react';

import { ContentRow } from './ContentRow';
import { EqualColumns } from './EqualColumns';
import { SurfaceCard } from './SurfaceCard';

type Props = { title: string; description: string; children?: ReactNode };

/** A card with the alert role. `children` are its buttons. */
export function NoticeCard({ title, description, children }: Props): ReactNode {
  return (
    <SurfaceCard role="alert" background="joyContainer">
      <ContentRow title={title} subtitle={description} />
      {children && <EqualColumns>{children}</EqualColumns>}
    </SurfaceCard>
  );
}
