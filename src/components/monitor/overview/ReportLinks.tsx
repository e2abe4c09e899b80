import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { IconBadge } from '@/components/ui/IconBadge';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TARGET_SIZE } from '@/constants/layout';

const REPORTS = [
  { title: 'Compare', icon: 'analytics-outline', href: '/monitor/compare' },
  { title: 'Summary', icon: 'document-text-outline', href: '/monitor/summary' },
] as const;

export function ReportLinks(): ReactNode {
  const { isNarrow } = useDisplay();

  return (
    <EqualColumns gap={SPACING.md}>
      {REPORTS.map(({ title, icon, href }) => (
        <Touchable key={title} label={title} onPress={() => router.navigate(href)}>
          <SurfaceCard isFullBleed style={styles.card}>
            {isNarrow ? (
              <AppIcon name={icon} color="monitor" />
            ) : (
              <IconBadge icon={icon} tone="monitor" />
            )}
            <AppText variant="bodyBold">{title}</AppText>
          </SurfaceCard>
        </Touchable>
      ))}
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.large,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
});
