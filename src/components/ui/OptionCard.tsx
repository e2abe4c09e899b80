import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorTone } from '@/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';

import { SelectionControl } from './SelectionControl';

type Props = ComponentProps<typeof SelectionControl> & { tone?: ColorTone };

/** A selectable card. Its border is an overlay, so a change of width does not move the content. */
export function OptionCard({
  tone = 'primary',
  style,
  children,
  ...controlProps
}: Props): ReactNode {
  const { colors } = useDisplay();
  const { isChecked } = controlProps;

  return (
    <SelectionControl
      {...controlProps}
      style={[
        styles.card,
        { backgroundColor: isChecked ? colors[`${tone}Container`] : colors.surface },
        style,
      ]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          {
            borderWidth: isChecked ? 2 : 1,
            borderColor: isChecked ? colors[tone] : colors.outline,
          },
        ]}
      />
      {children}
    </SelectionControl>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.large,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  border: { borderRadius: RADII.card },
});
