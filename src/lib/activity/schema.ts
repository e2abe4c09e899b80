import { array, boolean, object, string, type InferType } from 'yup';

import { createMinutesField, createTextField, idField, timestampField } from '../schema/fields';

export const ACTIVITY_CATEGORIES = ['mind', 'movement', 'recovery', 'joy'] as const;
export const ACTIVITY_ENERGY_LEVELS = ['low', 'medium', 'higher'] as const;

export const ACTIVITY_LIMITS = { titleLength: 60, minutes: 120, stepCount: 10, stepLength: 200 };

export const categoryField = string().oneOf(ACTIVITY_CATEGORIES).required();

export const activitySchema = object({
  id: idField,
  title: createTextField(ACTIVITY_LIMITS.titleLength).matches(/\S/, 'Title required'),
  category: categoryField,
  energyLevel: string().oneOf(ACTIVITY_ENERGY_LEVELS).required(),
  minutes: createMinutesField(ACTIVITY_LIMITS.minutes),
  icon: string().defined(),
  steps: array(createTextField(ACTIVITY_LIMITS.stepLength))
    .required()
    .max(ACTIVITY_LIMITS.stepCount, `Use up to ${ACTIVITY_LIMITS.stepCount} steps`),
  isStarter: boolean().required(),
  createdAt: timestampField,
  updatedAt: timestampField,
});

export type Activity = InferType<typeof activitySchema>;
export type ActivityCategory = Activity['category'];
export type ActivityEnergyLevel = Activity['energyLevel'];

export const activityFormSchema = activitySchema.omit([
  'id',
  'isStarter',
  'createdAt',
  'updatedAt',
]);

export type ActivityFormValues = InferType<typeof activityFormSchema>;
