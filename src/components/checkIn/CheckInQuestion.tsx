import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { useScrollOnError } from '@/components/form/useScrollOnError';
import { PageIntro } from '@/components/ui/PageIntro';
import { SPACING } from '@/constants/layout';
import type { CheckInAnswers } from '@/lib/plan/schema';

import { CheckInOptionCard } from './CheckInOptionCard';
import type { CheckInStep } from './checkInSteps';

type Props = { control: Control<CheckInAnswers>; step: CheckInStep; description?: string };

export function CheckInQuestion({ control, step, description }: Props): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: step.name });
  const viewRef = useScrollOnError(ref);

  return (
    <View ref={viewRef} style={styles.question}>
      <PageIntro title={step.question} description={description} />
      <FieldError message={error?.message} />
      <View role="radiogroup" aria-label={step.question} style={styles.options}>
        {step.options.map((option) => (
          <CheckInOptionCard
            key={option.value}
            option={option}
            hasBattery={step.name === 'energy'}
            isChecked={value === option.value}
            onSelect={onChange}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.md },
  options: { gap: SPACING.sm },
});
