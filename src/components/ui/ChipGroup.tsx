import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { ChipLabel } from './ChipLabel';
import { SelectionControl } from './SelectionControl';

type Props<Value extends string> = {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  /** An array makes the chips checkboxes; a single value makes them radio buttons. */
  selection: Value | readonly Value[];
  onPress: (value: Value) => void;
  /** Rendered after the chips, in the same wrapping row. */
  children?: ReactNode;
};

export function ChipGroup<Value extends string>({
  label,
  options,
  optionLabels,
  selection,
  onPress,
  children,
}: Props<Value>): ReactNode {
  const isSingleChoice = typeof selection === 'string';

  return (
    <View role={isSingleChoice ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChecked = isSingleChoice ? selection === option : selection.includes(option);
        return (
          <SelectionControl
            key={option}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={optionLabels[option]}
            isChecked={isChecked}
            onPress={() => onPress(option)}
            style={styles.chip}
          >
            <ChipLabel
              label={optionLabels[option]}
              isActive={isChecked}
              icon={isChecked ? 'checkmark' : undefined}
            />
          </SelectionControl>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: { maxWidth: '100%' },
});
