import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { formatShortDate } from '@/lib/dates/dateFormat';
import type { MonitorEntry, RatingFormValues } from '@/lib/monitor/schema';
import { useCurrentDate } from '@/store/hooks';

import { useRatingFill } from './useRatingFill';

type Props = { form: UseFormReturn<RatingFormValues>; entry: MonitorEntry };

export function CopyLastEntryButton({ form, entry }: Props): ReactNode {
  const today = useCurrentDate();
  const fillRatings = useRatingFill(form);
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
