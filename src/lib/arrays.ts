/** Returns `values` with `value` once at the end, or without it. */
export function setValueIncluded<Value>(
  values: readonly Value[],
  value: Value,
  isIncluded: boolean,
): Value[] {
  const otherValues = values.filter((other) => other !== value);
  return isIncluded ? [...otherValues, value] : otherValues;
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return setValueIncluded(values, value, !values.includes(value));
}

/** Splits `values` into the fewest groups of at most `maxSize`, of nearly equal size. */
export function splitEvenly<Value>(values: Value[], maxSize: number): Value[][] {
  const groupCount = Math.ceil(values.length / maxSize);
  const getBoundary = (index: number): number => Math.ceil((index * values.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    values.slice(getBoundary(index), getBoundary(index + 1)),
  );
}
