import type { UseFormReturn } from 'react-hook-form';

import type { ItemRatings } from '@/lib/monitor/items';
import type { RatingFormValues } from '@/lib/monitor/schema';
import { useSnackbarStore } from '@/store/hooks';

/** Returns a function that replaces the form's ratings, without saving them, and offers Undo. */
export function useRatingFill(
  form: UseFormReturn<RatingFormValues>,
): (ratings: ItemRatings, message: string) => void {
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
