import type { ReactNode } from 'react';

import { usePendingAction } from '@/components/hooks/usePendingAction';
import { useDisplay } from '@/components/theme/DisplayProvider';

import { AppIcon } from './AppIcon';
import { BusyIndicator } from './BusyIndicator';
import { CardListRow, type CardListRowProps } from './CardListRow';
import { Touchable } from './Touchable';

type Props = Pick<CardListRowProps, 'title' | 'subtitle' | 'badge' | 'railTone'> & {
  /** While a returned promise is pending, the row ignores presses. */
  onPress: () => unknown;
};

/** A `CardListRow` that is one button. */
export function LinkRow({ onPress, ...rowProps }: Props): ReactNode {
  const { isLargeText } = useDisplay();
  const { isBusy, runAction } = usePendingAction();
  const label = [rowProps.title, rowProps.subtitle].filter(Boolean).join(', ');
  const chevron = !isLargeText && (
    <AppIcon name="chevron-forward" size={20} color="textSecondary" />
  );

  return (
    <Touchable label={label} onPress={() => runAction(onPress)} isBusy={isBusy}>
      <CardListRow {...rowProps} trailing={isBusy ? <BusyIndicator color="primary" /> : chevron} />
    </Touchable>
  );
}
