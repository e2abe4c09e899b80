import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII } from '@/constants/layout';

import { DividerLine } from './DividerLine';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/**
 * One row of a virtualized list that looks like `JoinedRows`. The outline is a padded background,
 * because Android draws rounded corners with unequal borders without antialiasing.
 */
export function JoinedListItem({ isFirst, isLast, children }: Props): ReactNode {
  const { colors } = useDisplay();

  return (
    <View
      style={[
        styles.outline,
        isFirst && styles.firstOutline,
        isLast && styles.lastOutline,
        { backgroundColor: colors.outline },
      ]}
    >
      <View
        style={[
          styles.content,
          isFirst && styles.firstContent,
          isLast && styles.lastContent,
          { backgroundColor: colors.surface },
        ]}
      >
        {!isFirst && <DividerLine />}
        {children}
      </View>
    </View>
  );
}

const INNER_RADIUS = RADII.card - 1;

const styles = StyleSheet.create({
  outline: { paddingHorizontal: 1 },
  firstOutline: {
    paddingTop: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastOutline: {
    paddingBottom: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  content: { overflow: 'hidden' },
  firstContent: { borderTopLeftRadius: INNER_RADIUS, borderTopRightRadius: INNER_RADIUS },
  lastContent: { borderBottomLeftRadius: INNER_RADIUS, borderBottomRightRadius: INNER_RADIUS },
});
