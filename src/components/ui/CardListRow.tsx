import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorTone } from '@/constants/colors';
import { SPACING, TARGET_SIZE } from '@/constants/layout';

import { ContentRow, type ContentRowProps } from './ContentRow';

export type CardListRowProps = ContentRowProps & {
  /** The colour of a strip along the left edge. */
  railTone?: ColorTone;
  /** Rendered below the row, inside the rail. */
  children?: ReactNode;
};

export function CardListRow({ railTone, children, ...contentProps }: CardListRowProps): ReactNode {
  const { colors, isLargeText } = useDisplay();

  return (
    <View>
      <View style={[styles.content, isLargeText && styles.narrowPadding]}>
        <ContentRow {...contentProps} />
      </View>
      {children}
      {railTone && <View style={[styles.rail, { backgroundColor: colors[railTone] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md - 1,
  },
  narrowPadding: { paddingHorizontal: SPACING.md },
  rail: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
