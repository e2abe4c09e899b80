import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorName } from '@/constants/colors';

export type AppIconName = keyof typeof Ionicons.glyphMap;

type Props = { name: AppIconName; size?: number; color?: ColorName };

const LARGE_TEXT_ICON_SCALE = 1.3;

export function isAppIconName(name: string): name is AppIconName {
  return name in Ionicons.glyphMap;
}

/** Decorative: the adjacent text or the parent control carries the accessible name. */
export function AppIcon({ name, size = 22, color = 'textPrimary' }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  return (
    <Ionicons
      name={name}
      size={isLargeText ? size * LARGE_TEXT_ICON_SCALE : size}
      color={colors[color]}
      aria-hidden
    />
  );
}
