import { number, object, type InferType } from 'yup';

import { listRatedItemKeys, mapItemKeys, RATINGS, type Rating } from './items';
import { calendarDateField, createTextField, idField, timestampField } from '../schema/fields';

export const MAX_NOTES_LENGTH = 1000;
export const MAX_QUESTION_LENGTH = 300;

const ratingField = number<Rating>().oneOf(RATINGS).required('Needs a rating');

export const baselineSchema = object({
  id: idField,
  createdAt: timestampField,
  /** The local date of `createdAt`. */
  date: calendarDateField,
  /** Null until the baseline is edited. */
  updatedAt: timestampField.nullable(),
  /** The local date of `updatedAt`. */
  updatedDate: calendarDateField.nullable(),
  ratings: object(mapItemKeys(() => ratingField)).required(),
  notes: createTextField(MAX_NOTES_LENGTH),
});

export const monitorEntrySchema = object({
  id: idField,
  date: calendarDateField,
  ratings: object(mapItemKeys(() => ratingField.nullable())).required(),
  notes: createTextField(MAX_NOTES_LENGTH),
  updatedAt: timestampField,
});

export const baselineFormSchema = baselineSchema.pick(['ratings', 'notes']);

export const entryFormSchema = monitorEntrySchema
  .pick(['ratings', 'notes'])
  .test(
    'hasContent',
    ({ ratings, notes }, { createError }) =>
      listRatedItemKeys(ratings).length > 0 ||
      notes.trim() !== '' ||
      createError({ path: 'ratings' }),
  );

export const questionSchema = object({
  id: idField,
  text: createTextField(MAX_QUESTION_LENGTH).matches(/\S/, 'Write your question first'),
});

export const questionFormSchema = questionSchema.pick(['text']);

export type RatingFormValues = InferType<typeof entryFormSchema>;
export type MonitorBaseline = InferType<typeof baselineSchema>;
export type MonitorEntry = InferType<typeof monitorEntrySchema>;
export type AppointmentQuestion = InferType<typeof questionSchema>;

/** Without a `record`, every rating is unselected. */
export function getRatingFormValues(record: RatingFormValues | null | undefined): RatingFormValues {
  return {
    ratings: mapItemKeys((itemKey) => record?.ratings[itemKey] ?? null),
    notes: record?.notes ?? '',
  };
}
