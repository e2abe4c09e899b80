import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { SPACING } from '@/constants/layout';

import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';

type Props = { icon: AppIconName; text: string };

export function HintText({ icon, text }: Props): ReactNode {
  const { isLargeText } = useDisplay();

  return (
    <View style={styles.row}>
      {!isLargeText && <AppIcon name={icon} size={18} color="textSecondary" />}
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
