import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object } from 'yup';

import { FormMinutesField } from '@/components/form/FormMinutesField';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SPACING } from '@/constants/layout';
import { createMinutesField } from '@/lib/schema/fields';
import { getDefaultSessionMinutes, getMaxSessionMinutes } from '@/lib/timer/activityTimer';
import type { ActivityTimer, SessionOutcome, SessionResult } from '@/lib/timer/schema';

export type FinishRequest = { outcome: SessionOutcome; elapsedMs: number };

type Props = {
  timer: ActivityTimer;
  request: FinishRequest;
  onSave: (result: SessionResult) => Promise<void>;
  onClose: () => void;
};

export function SessionMinutesSheet({
  timer,
  request: { outcome, elapsedMs },
  onSave,
  onClose,
}: Props): ReactNode {
  const maxMinutes = getMaxSessionMinutes(elapsedMs);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ minutesDone: createMinutesField(maxMinutes) })),
    defaultValues: { minutesDone: getDefaultSessionMinutes(timer, elapsedMs, outcome) },
  });

  return (
    <BottomSheet
      title={outcome === 'partial' ? 'Partly done' : 'The timer ran for a while'}
      description="How many minutes did you do?"
      onClose={onClose}
    >
      <FormMinutesField control={control} name="minutesDone" maxMinutes={maxMinutes} />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {maxMinutes === 1 ? 'Up to a minute counts as 1' : `From 1 to ${maxMinutes} minutes`}
      </AppText>
      <View style={{ gap: SPACING.sm }}>
        <ActionButton
          label="Save"
          onPress={handleSubmit(({ minutesDone }) => onSave({ outcome, minutesDone }))}
        />
        <ActionButton label="Back to timer" variant="text" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
