import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';

export function DividerLine(): ReactNode {
  const { colors } = useDisplay();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
