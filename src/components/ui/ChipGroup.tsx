import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { SPACING } from '@/constants/layout';

import { ChipLabel } from './ChipLabel';
import { describeSelection, type OptionSelection } from './optionSelection';
import { SelectionControl } from './SelectionControl';

type Props<Value extends string> = {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  selection: OptionSelection<Value>;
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
  const { groupRole, optionRole, checkedValues } = describeSelection(selection);
  const { isNarrow } = useDisplay();

  return (
    <View
      role={groupRole}
      aria-label={label}
      style={[styles.group, { columnGap: isNarrow ? SPACING.xs : SPACING.sm }]}
    >
      {options.map((option) => {
        const isChecked = checkedValues.includes(option);
        return (
          <SelectionControl
            key={option}
            role={optionRole}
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
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { maxWidth: '100%' },
});
