import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';

import { AppText } from './AppText';
import { SelectionControl } from './SelectionControl';

type Props<Value extends string> = {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedOptions<Value extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const checkedStyle = { backgroundColor: colors.surface, borderColor: colors.controlOutline };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => (
        <SelectionControl
          key={option}
          role="radio"
          label={optionLabels[option]}
          isChecked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            !isLargeText && styles.rowSegment,
            option === value && checkedStyle,
          ]}
        >
          <AppText
            variant="secondaryBold"
            color={option === value ? 'textPrimary' : 'textSecondary'}
            isCentered
          >
            {optionLabels[option]}
          </AppText>
        </SelectionControl>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xs, borderRadius: RADII.field + SPACING.xs },
  row: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.field,
  },
  rowSegment: { flexGrow: 1, flexShrink: 1 },
});
