import { useFocusEffect } from 'expo-router';
import { Fragment, startTransition, useCallback, useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/form/FormTextField';
import { JoinedRows } from '@/components/ui/JoinedRows';
import { PageIntro } from '@/components/ui/PageIntro';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ITEM_GROUPS } from '@/lib/monitor/labels';
import { MAX_NOTES_LENGTH, type RatingFormValues } from '@/lib/monitor/schema';

import { RatingField } from './RatingField';

type Props = { control: Control<RatingFormValues>; prompt: string };

const [SYMPTOM_GROUP] = ITEM_GROUPS;
const FIRST_FRAME_GROUPS = [{ ...SYMPTOM_GROUP, itemKeys: SYMPTOM_GROUP.itemKeys.slice(0, 3) }];

/** The 12 ratings and the notes. Until the screen has been shown, only the top fields render. */
export function RatingFormFields({ control, prompt }: Props): ReactNode {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useFocusEffect(useCallback(() => startTransition(() => setIsFirstFrame(false)), []));

  return (
    <>
      {(isFirstFrame ? FIRST_FRAME_GROUPS : ITEM_GROUPS).map(({ title, itemKeys }, index) => (
        <Fragment key={title}>
          <PageIntro
            variant="heading"
            title={title}
            description={index === 0 ? prompt : undefined}
          />
          <JoinedRows>
            {itemKeys.map((itemKey) => (
              <RatingField key={itemKey} control={control} itemKey={itemKey} />
            ))}
          </JoinedRows>
        </Fragment>
      ))}
      {!isFirstFrame && (
        <SurfaceCard>
          <FormTextField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Anything else, in your own words"
            minHeight={120}
            characterLimit={MAX_NOTES_LENGTH}
            hint="Optional. Shown in your summary."
          />
        </SurfaceCard>
      )}
    </>
  );
}
