import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { fillUnratedWithZero } from '@/lib/monitor/entries';
import { ITEM_KEYS, listRatedItemKeys } from '@/lib/monitor/items';
import type { RatingFormValues } from '@/lib/monitor/schema';
import { formatCount } from '@/lib/text';

import { useRatingFill } from './useRatingFill';

type Props = { form: UseFormReturn<RatingFormValues> };

export function FillWithNoneButton({ form }: Props): ReactNode {
  const unratedCount = useWatch({
    control: form.control,
    name: 'ratings',
    compute: (ratings) => ITEM_KEYS.length - listRatedItemKeys(ratings).length,
  });
  const fillRatings = useRatingFill(form);

  function fillWithNone(): void {
    fillRatings(
      fillUnratedWithZero(form.getValues('ratings')),
      `${formatCount(unratedCount, 'item')} marked as none`,
    );
  }

  return (
    <ActionButton
      label="Mark the rest as none"
      variant="text"
      isCompact
      isDisabled={unratedCount === 0}
      onPress={fillWithNone}
    />
  );
}
