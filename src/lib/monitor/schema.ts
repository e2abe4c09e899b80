import { number, object, type InferType } from 'yup';

import { mapItemKeys, RATINGS, type Rating } from './items';
import { calendarDateField, createTextField, idField, timestampField } from '../schema/fields';

export const MAX_NOTES_LENGTH = 1000;
export const MAX_QUESTION_LENGTH = 300;

const ratingField = number<Rating>().oneOf(RATINGS).required('Choose a rating');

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

export const questionSchema = object({
  id: idField,
  text: createTextField(MAX_QUESTION_LENGTH).matches(/\S/, 'Write your question first'),
});

export type MonitorBaseline = InferType<typeof baselineSchema>;
export type MonitorEntry = InferType<typeof monitorEntrySchema>;
export type AppointmentQuestion = InferType<typeof questionSchema>;
