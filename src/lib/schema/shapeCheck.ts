import type { SchemaDescription, SchemaFieldDescription, SchemaObjectDescription } from 'yup';

type ShapeCheck = (value: unknown) => boolean;

function createObjectCheck(description: SchemaObjectDescription): ShapeCheck {
  const fields = Object.entries(description.fields).map(([name, field]) => ({
    name,
    isValid: createShapeCheck(field),
  }));
  return (value) =>
    typeof value === 'object' &&
    !Array.isArray(value) &&
    fields.every((field) => field.isValid((value as Record<string, unknown>)[field.name]));
}

function createScalarCheck({ type, oneOf, tests }: SchemaDescription): ShapeCheck {
  if (oneOf.length > 0) {
    return (value) => oneOf.includes(value);
  }
  const pattern = tests.find((test) => test.name === 'matches')?.params?.regex;
  if (pattern instanceof RegExp) {
    return (value) => typeof value === 'string' && pattern.test(value);
  }
  return (value) => typeof value === type;
}

function createNonNullCheck(description: SchemaFieldDescription): ShapeCheck {
  if ('fields' in description) {
    return createObjectCheck(description);
  }
  if ('innerType' in description) {
    const isValidElement = createShapeCheck(description.innerType as SchemaFieldDescription);
    return (value) => Array.isArray(value) && value.every(isValidElement);
  }
  return createScalarCheck(description as SchemaDescription);
}

/**
 * Compiles a yup `description` into a predicate for types, enumerations and patterns.
 * Start-up uses it because full yup validation of several years of records takes seconds on Hermes.
 */
export function createShapeCheck(description: SchemaFieldDescription): ShapeCheck {
  const isNullable = 'nullable' in description && description.nullable;
  const isOptional = 'optional' in description && description.optional;
  const isValid = createNonNullCheck(description);
  return (value) =>
    value === null ? isNullable : isValid(value) || (isOptional && value === undefined);
}
