import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactNode {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <AppIcon name="alert-circle" size={20} color="error" />
      <AppText variant="secondaryBold" color="error">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
