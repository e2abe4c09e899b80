import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { ContentRow } from '@/components/ui/ContentRow';
import { RoundIconButton } from '@/components/ui/RoundIconButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING, TARGET_SIZE } from '@/constants/layout';
import { MAX_MINUTES_RANGE } from '@/lib/settings/schema';
import { useServices } from '@/store/hooks';

type Props = { value: number; onChange: (value: number) => void };

const { min, max, step } = MAX_MINUTES_RANGE;

export function MaxMinutesSlider({ value, onChange }: Props): ReactNode {
  const { colors } = useDisplay();
  const { accessibility } = useServices();

  function stepValue(offset: number): void {
    const nextValue = Math.min(max, Math.max(min, value + offset));
    onChange(nextValue);
    accessibility.announce(`${nextValue} minutes`);
  }

  return (
    <SurfaceCard>
      <ContentRow
        title="Longest activity"
        trailing={<AppText variant="heading" color="primary">{`${value} min`}</AppText>}
      />
      <View style={styles.row}>
        <RoundIconButton
          label="Shorter"
          icon="remove"
          isOutlined
          isDisabled={value <= min}
          onPress={() => stepValue(-step)}
        />
        <Slider
          aria-label="Longest activity"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={`${value} minutes`}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={onChange}
          tapToSeek
          thumbSize={28}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <RoundIconButton
          label="Longer"
          icon="add"
          isOutlined
          isDisabled={value >= max}
          onPress={() => stepValue(step)}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1, height: TARGET_SIZE.regular },
});
