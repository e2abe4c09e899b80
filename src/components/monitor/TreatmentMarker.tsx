import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorName } from '@/constants/colors';

type Props = { color?: ColorName };

export function TreatmentMarker({ color = 'textPrimary' }: Props): ReactNode {
  const { colors } = useDisplay();
  return <View style={[styles.diamond, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  diamond: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
});
