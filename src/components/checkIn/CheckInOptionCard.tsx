import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { ContentRow } from '@/components/ui/ContentRow';
import { OptionCard } from '@/components/ui/OptionCard';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SPACING } from '@/constants/layout';

import type { CheckInOption } from './checkInSteps';
import { EnergyBattery } from './EnergyBattery';

type Props = {
  option: CheckInOption;
  hasBattery: boolean;
  isChecked: boolean;
  onSelect: (value: CheckInOption['value']) => void;
};

export const CheckInOptionCard = memo(function CheckInOptionCard({
  option: { value, label, caption },
  hasBattery,
  isChecked,
  onSelect,
}: Props): ReactNode {
  const { isLargeText } = useDisplay();

  return (
    <OptionCard
      role="radio"
      label={caption ? `${label}, ${caption}` : label}
      isChecked={isChecked}
      onPress={() => onSelect(value)}
      style={styles.option}
    >
      {hasBattery && !isLargeText && typeof value === 'number' && <EnergyBattery energy={value} />}
      <View style={styles.content}>
        <ContentRow
          title={label}
          subtitle={caption}
          trailing={<SelectionMark isChecked={isChecked} />}
        />
      </View>
    </OptionCard>
  );
});

const styles = StyleSheet.create({
  option: { gap: SPACING.md, minHeight: 70, paddingHorizontal: SPACING.lg },
  content: { flex: 1 },
});
