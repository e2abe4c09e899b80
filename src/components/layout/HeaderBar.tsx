import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { BAR_SHADOW, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

type Props = { title: string; subtitle?: string; leading?: ReactNode; trailing?: ReactNode };

export function HeaderBar({ title, subtitle, leading, trailing }: Props): ReactNode {
  return (
    <SurfaceCard isFullBleed style={styles.bar}>
      {leading}
      <View style={[styles.titles, !leading && styles.leadingPadding]}>
        <AppText
          variant={leading ? 'heading' : 'title'}
          role="heading"
          maxScale={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            maxScale={MAX_BAR_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.bar,
    boxShadow: BAR_SHADOW,
  },
  titles: { flex: 1 },
  leadingPadding: { paddingLeft: SPACING.md },
  subtitle: { marginTop: -SPACING.xs },
});
