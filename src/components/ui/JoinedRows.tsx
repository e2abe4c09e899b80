import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { DividerLine } from './DividerLine';
import { SurfaceCard } from './SurfaceCard';

type Props = { children: ReactNode };

/** One card with a divider between each pair of `children`. */
export function JoinedRows({ children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <SurfaceCard isFullBleed>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <DividerLine />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}
