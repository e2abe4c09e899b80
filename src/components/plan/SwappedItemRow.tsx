import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

type Props = { title: string; icon: AppIconName; trailing: ReactNode };

export function SwappedItemRow({ title, icon, trailing }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();

  return (
    <View
      style={[
        styles.container,
        !isLargeText && styles.row,
        { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {!isLargeText && (
        <View style={styles.icon}>
          <AppIcon name={icon} size={20} color="textSecondary" />
        </View>
      )}
      <AppText variant="secondary" color="textSecondary" style={!isLargeText && styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: 44, alignItems: 'center' },
  title: { flex: 1 },
});
