import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

type Props = { title: string; description?: string; variant?: 'display' | 'title' | 'heading' };

/** A heading with supporting text, placed directly on the screen's background. */
export function PageIntro({ title, description, variant = 'title' }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant={variant} role="heading">
        {title}
      </AppText>
      {description ? (
        <AppText variant={variant === 'heading' ? 'secondary' : 'body'} color="textSecondary">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
});
