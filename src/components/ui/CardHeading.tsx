import type { ReactNode } from 'react';

import { AppText } from './AppText';

type Props = { children: string };

export function CardHeading({ children }: Props): ReactNode {
  return (
    <AppText variant="heading" role="heading">
      {children}
    </AppText>
  );
}
