import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundIconButton } from '@/components/ui/RoundIconButton';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/lib/text';
import { useServices } from '@/store/hooks';

type Props = {
  minutes: number;
  range: { min: number; max: number; step: number };
  decrementLabel: string;
  incrementLabel: string;
  onChange: (minutes: number) => void;
  children: ReactNode;
};

/** Minus and plus buttons on either side of `children`. Each step is announced. */
export function MinutesStepper({
  minutes,
  range: { min, max, step },
  decrementLabel,
  incrementLabel,
  onChange,
  children,
}: Props): ReactNode {
  const { accessibility } = useServices();

  function addMinutes(offset: number): void {
    const nextMinutes = Math.min(max, Math.max(min, minutes + offset));
    onChange(nextMinutes);
    accessibility.announceMessage(formatCount(nextMinutes, 'minute'));
  }

  return (
    <View style={styles.row}>
      <RoundIconButton
        label={decrementLabel}
        icon="remove"
        isOutlined
        isDisabled={minutes <= min}
        onPress={() => addMinutes(-step)}
      />
      {children}
      <RoundIconButton
        label={incrementLabel}
        icon="add"
        isOutlined
        isDisabled={minutes >= max}
        onPress={() => addMinutes(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
