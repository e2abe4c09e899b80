import type { ReactNode } from 'react';

import { useDisplay } from '@/components/theme/DisplayProvider';

import { AppIcon } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'badge' | 'railTone'> & {
  onPress: () => void;
  isDisabled?: boolean;
};

/** A `ListRow` that is one button. */
export function LinkRow({ onPress, isDisabled, ...rowProps }: Props): ReactNode {
  const { isLargeText } = useDisplay();
  const label = [rowProps.title, rowProps.subtitle].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={onPress} isDisabled={isDisabled}>
      <ListRow
        {...rowProps}
        trailing={
          !isLargeText && <AppIcon name="chevron-forward" size={20} color="textSecondary" />
        }
      />
    </Touchable>
  );
}
