import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatShortDate } from '@/lib/dates/dateFormat';
import { fillUnratedWithZero, findEntryToCopy } from '@/lib/monitor/entries';
import { ITEM_KEYS, listRatedItemKeys, type ItemRatings } from '@/lib/monitor/items';
import type { RatingFormValues } from '@/lib/monitor/schema';
import { formatCount } from '@/lib/text';
import { useCurrentDate, useMonitorStore, useSnackbarStore } from '@/store/hooks';

type Props = { form: UseFormReturn<RatingFormValues> };

/** Returns a function that replaces the form's ratings, without saving them, and offers Undo. */
function useRatingFill(form: Props['form']): (ratings: ItemRatings, message: string) => void {
  const showMessage = useSnackbarStore((state) => state.showMessage);

  return (ratings, message) => {
    const previousRatings = { ...form.getValues('ratings') };
    form.setValue('ratings', ratings);
    showMessage({
      text: `${message}. Check, then save`,
      action: { label: 'Undo', onPress: () => form.setValue('ratings', previousRatings) },
    });
  };
}

export function CopyLastEntryButton({ form, date }: Props & { date: CalendarDate }): ReactNode {
  const today = useCurrentDate();
  const entry = findEntryToCopy(
    useMonitorStore((state) => state.monitorEntries),
    date,
  );
  const fillRatings = useRatingFill(form);

  if (!entry) {
    return null;
  }
  const entryDate = formatShortDate(entry.date, today);
  return (
    <ActionButton
      label={`Same as last entry (${entryDate})`}
      icon="copy-outline"
      variant="outlined"
      isCompact
      onPress={() => fillRatings(entry.ratings, `Filled in from ${entryDate}`)}
    />
  );
}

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
