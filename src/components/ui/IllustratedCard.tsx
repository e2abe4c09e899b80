import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

type Props = {
  artwork: ReactNode;
  title: string;
  titleVariant?: 'display' | 'title';
  description?: string;
  children?: ReactNode;
};

/** Artwork above a centred message: introductions, empty states and errors. */
export function IllustratedCard({
  artwork,
  title,
  titleVariant = 'title',
  description,
  children,
}: Props): ReactNode {
  const { isLargeText } = useDisplay();

  return (
    <SurfaceCard isFullBleed>
      {artwork}
      <View style={[styles.body, isLargeText && styles.narrowPadding]}>
        <View>
          <AppText variant={titleVariant} role="heading" aria-level={1} isCentered>
            {title}
          </AppText>
          {description ? (
            <AppText color="textSecondary" isCentered>
              {description}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, padding: SPACING.lg },
  narrowPadding: { paddingHorizontal: SPACING.sm },
});
