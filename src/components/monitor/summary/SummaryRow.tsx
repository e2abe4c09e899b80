import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { CardHeading } from '@/components/ui/CardHeading';
import { JoinedListItem } from '@/components/ui/JoinedListItem';
import { SPACING } from '@/constants/layout';

type Props = { heading?: string | false; isFirst?: boolean; isLast?: boolean; children: ReactNode };

export function SummaryRow({
  heading,
  isFirst = false,
  isLast = false,
  children,
}: Props): ReactNode {
  const { isLargeText } = useDisplay();

  return (
    <JoinedListItem isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, isLargeText && styles.narrowPadding]}>
        {heading ? <CardHeading>{heading}</CardHeading> : null}
        {children}
      </View>
    </JoinedListItem>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  narrowPadding: { paddingHorizontal: SPACING.sm },
});
