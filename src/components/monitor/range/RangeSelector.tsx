import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { SPACING } from '@/constants/layout';

import { DateButton } from './DateButton';
import type { RangeOption, RangeSelection } from './useRangeSelection';

type Props = {
  label: string;
  selection: RangeSelection;
  /** The options besides "Custom". Defaults to every available preset. */
  options?: RangeOption[];
};

const OPTION_LABELS: Record<RangeOption, string> = {
  baseline: 'Baseline',
  last7Days: '7 days',
  last14Days: '14 days',
  last21Days: '21 days',
  custom: 'Custom',
  sinceLastTreatment: 'Since last treatment',
  previousCycle: 'Previous cycle',
};

const DISPLAY_ORDER = Object.keys(OPTION_LABELS) as RangeOption[];

export function RangeSelector({ label, selection, options }: Props): ReactNode {
  const { option, range, errorMessage, selectOption, setCustomRange } = selection;
  const availableOptions = [...(options ?? selection.availablePresets), 'custom'];

  return (
    <View style={{ gap: SPACING.sm }}>
      <ChipGroup
        label={label}
        options={DISPLAY_ORDER.filter((name) => availableOptions.includes(name))}
        optionLabels={OPTION_LABELS}
        selection={option}
        onPress={selectOption}
      />
      {option === 'custom' && (
        <EqualColumns>
          <DateButton
            label="First day"
            groupLabel={label}
            date={range.start}
            onChange={(start) => setCustomRange({ ...range, start })}
          />
          <DateButton
            label="Last day"
            groupLabel={label}
            date={range.end}
            onChange={(end) => setCustomRange({ ...range, end })}
          />
        </EqualColumns>
      )}
      <FieldError message={errorMessage} />
    </View>
  );
}
