import type { ReactNode } from 'react';

import type { ColorTone } from '@/constants/colors';

import { AppIcon } from './AppIcon';
import { EnterTransition } from './EnterTransition';

type Props = { isChecked: boolean; tone?: ColorTone; size?: number };

export function SelectionMark({ isChecked, tone = 'primary', size = 28 }: Props): ReactNode {
  if (!isChecked) {
    return <AppIcon name="ellipse-outline" size={size} color="controlOutline" />;
  }
  return (
    <EnterTransition effect="scale">
      <AppIcon name="checkmark-circle" size={size} color={tone} />
    </EnterTransition>
  );
}
