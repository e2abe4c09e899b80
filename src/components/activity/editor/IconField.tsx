import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { SelectionControl } from '@/components/ui/SelectionControl';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';
import type { ActivityFormValues } from '@/lib/activity/schema';

type Props = { control: Control<ActivityFormValues> };

const ICON_OPTIONS = [
  ['heart', 'Heart'],
  ['call', 'Phone'],
  ['book', 'Book'],
  ['musical-notes', 'Music'],
  ['leaf', 'Leaf'],
  ['walk', 'Walk'],
  ['bed', 'Bed'],
  ['color-palette', 'Palette'],
  ['images', 'Pictures'],
  ['sunny', 'Sun'],
  ['moon', 'Moon'],
  ['film', 'Film'],
] as const;

const MIN_SIX_COLUMN_WIDTH = 360;

export function IconField({ control }: Props): ReactNode {
  const { colors } = useDisplay();
  const { width } = useWindowDimensions();
  const { value, onChange } = useController({ control, name: 'icon' }).field;

  return (
    <View role="radiogroup" aria-label="Icon" style={styles.grid}>
      {ICON_OPTIONS.map(([icon, label]) => {
        const isChecked = icon === value;
        return (
          <SelectionControl
            key={icon}
            role="radio"
            label={label}
            isChecked={isChecked}
            onPress={() => onChange(icon)}
            style={{ width: width >= MIN_SIX_COLUMN_WIDTH ? '16.6%' : '25%' }}
          >
            <View
              style={[
                styles.circle,
                { backgroundColor: isChecked ? colors.primary : colors.surfaceVariant },
              ]}
            >
              <AppIcon
                name={isChecked ? icon : `${icon}-outline`}
                size={24}
                color={isChecked ? 'onPrimary' : 'textPrimary'}
              />
            </View>
          </SelectionControl>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET_SIZE.regular,
    height: TARGET_SIZE.regular,
    borderRadius: RADII.round,
  },
});
