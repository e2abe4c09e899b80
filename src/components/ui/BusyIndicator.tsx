import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorName } from '@/constants/colors';

import { AppIcon } from './AppIcon';

type Props = { color: ColorName };

export function BusyIndicator({ color }: Props): ReactNode {
  const { colors, isMotionReduced } = useDisplay();

  return isMotionReduced ? (
    <AppIcon name="hourglass-outline" size={20} color={color} />
  ) : (
    <ActivityIndicator color={colors[color]} aria-hidden />
  );
}
