import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { IconBadge, type IconBadgeProps } from './IconBadge';

export type ContentRowProps = {
  title: string;
  subtitle?: string;
  badge?: IconBadgeProps;
  /** Moves below the text at large text sizes. */
  trailing?: ReactNode;
  isHeading?: boolean;
};

/** A badge, two lines of text and a trailing element, without padding. */
export function ContentRow({
  title,
  subtitle,
  badge,
  trailing,
  isHeading,
}: ContentRowProps): ReactNode {
  const { isLargeText } = useDisplay();

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {badge && <IconBadge {...badge} />}
      <View style={isLargeText ? styles.stackedText : styles.text}>
        <AppText
          variant={isHeading ? 'heading' : 'bodyBold'}
          role={isHeading ? 'heading' : undefined}
          color={badge?.tone === 'error' ? 'error' : 'textPrimary'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  stack: { alignItems: 'flex-start', gap: SPACING.sm },
  // `trailing` wraps to its own line instead of squeezing the text below this width.
  text: { flexGrow: 1, flexBasis: 110 },
  stackedText: { alignSelf: 'stretch' },
});
