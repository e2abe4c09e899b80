import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_CATEGORY_ICONS } from '@/components/activity/activityIcons';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { OptionCard } from '@/components/ui/OptionCard';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/layout';
import { ACTIVITY_CATEGORY_LABELS } from '@/lib/activity/labels';
import { ACTIVITY_CATEGORIES, type ActivityCategory } from '@/lib/activity/schema';
import { toggleValue } from '@/lib/arrays';

type Props = { value: ActivityCategory[]; onChange: (value: ActivityCategory[]) => void };

const MIN_OPTION_WIDTH = 148;

export function CategoryPicker({ value, onChange }: Props): ReactNode {
  const { fontScale, isLargeText } = useDisplay();

  return (
    <SurfaceCard>
      <AppText variant="bodyBold" role="heading">
        What would you like more of?
      </AppText>
      <View style={styles.grid}>
        {ACTIVITY_CATEGORIES.map((category) => (
          <OptionCard
            key={category}
            role="checkbox"
            label={ACTIVITY_CATEGORY_LABELS[category]}
            tone={category}
            isChecked={value.includes(category)}
            onPress={() => onChange(toggleValue(value, category))}
            style={[styles.option, { width: isLargeText ? '100%' : MIN_OPTION_WIDTH * fontScale }]}
          >
            {value.includes(category) ? (
              <View style={!isLargeText && styles.mark}>
                <SelectionMark isChecked tone={category} />
              </View>
            ) : (
              <IconBadge icon={ACTIVITY_CATEGORY_ICONS[category]} tone={category} />
            )}
            <AppText variant="bodyBold">{ACTIVITY_CATEGORY_LABELS[category]}</AppText>
          </OptionCard>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: 64,
    padding: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  mark: { width: 44, alignItems: 'center' },
});
