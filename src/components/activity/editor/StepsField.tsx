import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/form/FormTextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { ContentRow } from '@/components/ui/ContentRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ACTIVITY_LIMITS, type ActivityFormValues } from '@/lib/activity/schema';
import { useSnackbarStore } from '@/store/hooks';

type Props = { form: UseFormReturn<ActivityFormValues> };

export function StepsField({ form }: Props): ReactNode {
  const steps = useWatch({ control: form.control, name: 'steps' });
  const showMessage = useSnackbarStore((state) => state.showMessage);

  // `useFieldArray` does not support arrays of strings; a reset also drops the removed field.
  function replaceSteps(nextSteps: string[]): void {
    form.reset({ ...form.getValues(), steps: nextSteps });
  }

  function removeStep(removedIndex: number): void {
    replaceSteps(steps.filter((_step, index) => index !== removedIndex));
    showMessage({
      text: 'Step removed',
      action: { label: 'Undo', onPress: () => replaceSteps(steps) },
    });
  }

  return (
    <SurfaceCard>
      <ContentRow
        title="Steps"
        subtitle={`Optional. Up to ${ACTIVITY_LIMITS.stepCount}, shown with the timer.`}
      />
      {steps.map((_step, index) => (
        <FormTextField
          key={index}
          control={form.control}
          name={`steps.${index}`}
          label={`Step ${index + 1}`}
          minHeight={80}
          characterLimit={ACTIVITY_LIMITS.stepLength}
          labelAction={
            <ActionButton
              label="Remove"
              accessibilityLabel={`Remove step ${index + 1}`}
              variant="text"
              isCompact
              onPress={() => removeStep(index)}
            />
          }
        />
      ))}
      {steps.length < ACTIVITY_LIMITS.stepCount && (
        <ActionButton
          label="Add a step"
          icon="add"
          variant="tonal"
          isCompact
          onPress={() => replaceSteps([...steps, ''])}
        />
      )}
    </SurfaceCard>
  );
}
