/** An array makes the options checkboxes; a single value makes them radio buttons. */
export type OptionSelection<Value extends string> = Value | readonly Value[];

type SelectionDescription<Value> = {
  groupRole: 'radiogroup' | 'group';
  optionRole: 'radio' | 'checkbox';
  checkedValues: readonly Value[];
};

export function describeSelection<Value extends string>(
  selection: OptionSelection<Value>,
): SelectionDescription<Value> {
  return typeof selection === 'string'
    ? { groupRole: 'radiogroup', optionRole: 'radio', checkedValues: [selection] }
    : { groupRole: 'group', optionRole: 'checkbox', checkedValues: selection };
}
