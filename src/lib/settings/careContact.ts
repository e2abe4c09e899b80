import { object, type InferType } from 'yup';

import { createTextField } from '../schema/fields';

/** Spaces, brackets, dots, dashes, and the direction marks that contact apps copy. */
const SEPARATOR_PATTERN = /[\s()[\].\u2010-\u2015\u200E\u200F\u202A-\u202E\u2066-\u2069-]/g;

/** Returns the characters to dial. A comma is the dialler's pause before an extension. */
export function toDialString(phoneNumber: string): string {
  // In "+44 (0)20 …" the bracketed trunk prefix is not dialled.
  const withoutTrunkPrefix = phoneNumber.includes('+')
    ? phoneNumber.replace('(0)', '')
    : phoneNumber;
  return withoutTrunkPrefix.replace(SEPARATOR_PATTERN, '').replace(/,?(extension|ext|x)/i, ',');
}

export const careContactSchema = object({
  name: createTextField(60).matches(/\S/, 'Name required'),
  phoneNumber: createTextField(40).test({
    name: 'phoneNumber',
    skipAbsent: true,
    message: 'Enter one phone number, in digits',
    test: (value) => /^\+?\d{3,17}(,\d+)?$/.test(toDialString(value)),
  }),
});

export type CareContact = InferType<typeof careContactSchema>;
