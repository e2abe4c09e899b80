import { object, string, type InferType } from 'yup';

import { calendarDateField, createTextField, idField, timestampField } from '../schema/fields';

export const FEELINGS = ['calm', 'okay', 'tiring', 'hard'] as const;

export const MAX_REFLECTION_LENGTH = 2000;

export const reflectionSchema = object({
  id: idField,
  date: calendarDateField,
  planId: idField.nullable(),
  feeling: string().oneOf(FEELINGS).required('Choose the feeling that is closest'),
  text: createTextField(MAX_REFLECTION_LENGTH),
  createdAt: timestampField,
});

export const reflectionFormSchema = reflectionSchema.pick(['date', 'feeling', 'text']);

export type Reflection = InferType<typeof reflectionSchema>;
export type Feeling = Reflection['feeling'];
export type ReflectionFormValues = InferType<typeof reflectionFormSchema>;
