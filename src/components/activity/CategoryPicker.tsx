import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { OptionCard } from '@/components/ui/OptionCard';
import { describeSelection, type OptionSelection } from '@/components/ui/optionSelection';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { RADII, SPACING } from '@/constants/layout';
import { ACTIVITY_CATEGORY_LABELS } from '@/lib/activity/labels';
import { ACTIVITY_CATEGORIES, type ActivityCategory } from '@/lib/activity/schema';

import { ACTIVITY_CATEGORY_ICONS } from './activityIcons';

type Props = {
  label: string;
  selection: OptionSelection<ActivityCategory>;
  onPress: (category: ActivityCategory) => void;
};

const MIN_OPTION_WIDTH = 144;

export function CategoryPicker({ label, selection, onPress }: Props): ReactNode {
  const { colors, fontScale, isLargeText } = useDisplay();
  const { groupRole, optionRole, checkedValues } = describeSelection(selection);

  return (
    <View role={groupRole} aria-label={label} style={styles.grid}>
      {ACTIVITY_CATEGORIES.map((category) => (
        <OptionCard
          key={category}
          role={optionRole}
          label={ACTIVITY_CATEGORY_LABELS[category]}
          tone={category}
          isChecked={checkedValues.includes(category)}
          onPress={() => onPress(category)}
          style={[
            styles.option,
            isLargeText ? styles.fullWidth : { width: MIN_OPTION_WIDTH * fontScale },
          ]}
        >
          <View style={[styles.icon, { backgroundColor: colors[`${category}Container`] }]}>
            {checkedValues.includes(category) ? (
              <SelectionMark isChecked tone={category} />
            ) : (
              <AppIcon name={ACTIVITY_CATEGORY_ICONS[category]} color={category} />
            )}
          </View>
          <AppText variant="bodyBold">{ACTIVITY_CATEGORY_LABELS[category]}</AppText>
        </OptionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: 60,
    padding: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  fullWidth: { width: '100%', flexWrap: 'wrap', alignContent: 'center' },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    minHeight: 40,
    borderRadius: RADII.round,
  },
});
