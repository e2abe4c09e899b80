import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

type Props = { children: string };

export function SectionHeading({ children }: Props): ReactNode {
  return (
    <AppText variant="bodyBold" role="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
});
