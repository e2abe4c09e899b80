import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { SPACING, TARGET_SIZE } from '@/constants/layout';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

type Props = { text: string; isFiltered: boolean; onClear: () => void };

export function ResultCountRow({ text, isFiltered, onClear }: Props): ReactNode {
  useAnnouncement(isFiltered ? text : undefined);

  return (
    <View style={styles.row}>
      <AppText variant="secondaryBold">{text}</AppText>
      {isFiltered && (
        <ActionButton label="Clear filters" variant="text" isCompact onPress={onClear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TARGET_SIZE.regular,
    paddingLeft: SPACING.sm,
  },
});
