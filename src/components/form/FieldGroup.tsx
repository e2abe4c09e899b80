import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

type Props = { label: string; children: ReactNode };

export function FieldGroup({ label, children }: Props): ReactNode {
  return (
    <View style={{ gap: SPACING.xs + 2 }}>
      <AppText variant="bodyBold">{label}</AppText>
      {children}
    </View>
  );
}
