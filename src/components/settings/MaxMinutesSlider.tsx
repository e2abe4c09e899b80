import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MinutesStepper } from '@/components/form/MinutesStepper';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { ContentRow } from '@/components/ui/ContentRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TARGET_SIZE } from '@/constants/layout';
import { MAX_MINUTES_RANGE } from '@/lib/settings/schema';

type Props = { value: number; onChange: (value: number) => void };

const { min, max, step } = MAX_MINUTES_RANGE;

export function MaxMinutesSlider({ value, onChange }: Props): ReactNode {
  const { colors } = useDisplay();

  return (
    <SurfaceCard>
      <ContentRow
        title="Longest activity"
        trailing={<AppText variant="heading" color="primary">{`${value} min`}</AppText>}
      />
      <MinutesStepper
        minutes={value}
        range={MAX_MINUTES_RANGE}
        decrementLabel="Shorter"
        incrementLabel="Longer"
        onChange={onChange}
      >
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
      </MinutesStepper>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET_SIZE.regular },
});
