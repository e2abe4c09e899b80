import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { number, string, type NumberSchema, type StringSchema } from 'yup';

import { countCharacters, formatInteger } from '../text';

const DATE_PATTERN = '\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';

const isoStringField = string()
  .required()
  .test({ name: 'existingDate', skipAbsent: true, test: (value) => isValid(parseISO(value)) });

export const idField = string().required();

export const calendarDateField = isoStringField.matches(new RegExp(`^${DATE_PATTERN}$`));

export const timestampField = isoStringField.matches(new RegExp(`^${DATE_PATTERN}T\\d{2}:\\d{2}`));

/** Returns a schema for text that may be empty and has at most `maxLength` characters. */
export function createTextField(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .test({
      name: 'maxLength',
      skipAbsent: true,
      message: () => `Use up to ${formatInteger(maxLength)} characters`,
      test: (value) => value.length <= maxLength || countCharacters(value) <= maxLength,
    });
}

/** Returns a schema for an integer from 1 to `maxMinutes`. */
export function createMinutesField(maxMinutes: number): NumberSchema<number> {
  const message =
    maxMinutes === 1 ? 'Enter 1 minute' : `Enter a whole number from 1 to ${maxMinutes}`;
  // The default cast would read "1 5" as 15.
  return number()
    .transform((_value, input) => Number(input))
    .typeError(message)
    .required(message)
    .integer(message)
    .min(1, message)
    .max(maxMinutes, message);
}
