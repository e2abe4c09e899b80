import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

export function CareTeamHint(): ReactNode {
  return (
    <AppText variant="secondary" color="textSecondary" isCentered>
      Your care team can&apos;t see these entries.
    </AppText>
  );
}
