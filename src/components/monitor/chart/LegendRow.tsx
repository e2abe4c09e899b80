import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

type Props = { symbol: 'baseline' | 'rangeA' | 'rangeB' | 'missing' | 'treatment'; label: string };

export function LegendRow({ symbol, label }: Props): ReactNode {
  const { colors } = useDisplay();
  const isSeries = symbol !== 'missing' && symbol !== 'treatment';
  const shapes = {
    baseline: <Path d="M0 9H26" stroke={colors.mind} strokeWidth={2} strokeDasharray="6 4" />,
    rangeA: <Path d="M0 9H26" stroke={colors.mind} strokeWidth={3} />,
    rangeB: <Path d="M0 9H26" stroke={colors.monitor} strokeWidth={3} />,
    missing: (
      <Rect
        x={6}
        y={1}
        width={14}
        height={16}
        rx={4}
        fill={colors.surfaceVariant}
        stroke={colors.controlOutline}
        strokeDasharray="2 2"
      />
    ),
    treatment: <Path d="M13 4l5 5l-5 5l-5-5z" fill={colors.textPrimary} />,
  };

  return (
    <View style={styles.row}>
      <View aria-hidden>
        <Svg width={26} height={18}>
          {shapes[symbol]}
        </Svg>
      </View>
      <AppText
        variant={isSeries ? 'secondaryBold' : 'secondary'}
        color={isSeries ? 'textPrimary' : 'textSecondary'}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
});
