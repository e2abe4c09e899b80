import { yupResolver } from '@hookform/resolvers/yup';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { CheckInQuestion } from '@/components/checkIn/CheckInQuestion';
import { ENERGY_STEP, OPTIONAL_STEPS } from '@/components/checkIn/checkInSteps';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { checkInFormSchema, type CheckInAnswers } from '@/lib/plan/schema';
import { useActivity, usePlanStore } from '@/store/hooks';

export default function CheckInRoute(): ReactNode {
  const { activityId } = useLocalSearchParams<{ activityId?: string }>();
  const addedActivity = useActivity(activityId);
  const saveCheckIn = usePlanStore((state) => state.saveCheckIn);
  const attemptSave = useSaveAttempt();
  const { control, handleSubmit, setValue } = useForm<CheckInAnswers>({
    resolver: yupResolver(checkInFormSchema),
    defaultValues: { sleep: null, clarity: null, symptomLoad: null },
  });

  // Index 0 is the energy step.
  const [stepIndex, setStepIndex] = useState(0);
  const step = OPTIONAL_STEPS[stepIndex - 1] ?? ENERGY_STEP;
  const isOptionalStep = step !== ENERGY_STEP;
  const isLastStep = stepIndex === OPTIONAL_STEPS.length;
  useAnnouncement(isOptionalStep ? step.question : undefined);

  // Back returns to the previous step. Showing the plan is the only action that leaves from one.
  const navigation = useNavigation();
  usePreventRemove(isOptionalStep, ({ data: { action } }) => {
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
    } else {
      setStepIndex(stepIndex - 1);
    }
  });

  const showPlan = handleSubmit(async (answers) => {
    if (await attemptSave(() => saveCheckIn(answers, addedActivity?.id))) {
      router.dismissTo('/plan');
    }
  });
  const advanceStep = isLastStep ? showPlan : handleSubmit(() => setStepIndex(stepIndex + 1));

  function skipStep(): Promise<void> {
    setValue(step.name, null);
    return advanceStep();
  }

  const footer = isOptionalStep ? (
    <>
      <ActionButton label={isLastStep ? 'Show my plan' : 'Next'} onPress={advanceStep} />
      <ActionButton label="Skip" variant="text" onPress={skipStep} />
    </>
  ) : (
    <>
      <ActionButton label="Show my plan" onPress={showPlan} />
      <ActionButton label="Add sleep, clarity and symptoms" variant="text" onPress={advanceStep} />
    </>
  );
  const description = isOptionalStep
    ? `Optional · question ${stepIndex} of ${OPTIONAL_STEPS.length}`
    : addedActivity && `Then ${addedActivity.title} joins your plan.`;

  return (
    <ScreenLayout
      eventName="screen_check_in"
      header={<StackHeader title="Check-in" />}
      footer={footer}
      scrollKey={step.name}
    >
      <CheckInQuestion control={control} step={step} description={description} />
    </ScreenLayout>
  );
}
