import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII } from '@/constants/layout';

import { AppIcon } from './AppIcon';
import { CardListRow } from './CardListRow';
import { SelectionControl } from './SelectionControl';

type Props = {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, which makes a larger touch target than a native `Switch`. */
export function SwitchRow({ title, subtitle, value, onChange }: Props): ReactNode {
  const { colors } = useDisplay();

  return (
    <SelectionControl
      role="switch"
      label={title}
      hint={subtitle}
      isChecked={value}
      onPress={() => onChange(!value)}
    >
      <CardListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View
            style={[
              styles.track,
              value && styles.checkedTrack,
              { backgroundColor: value ? colors.primary : colors.controlOutline },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]}>
              {value && <AppIcon name="checkmark" size={16} color="primary" />}
            </View>
          </View>
        }
      />
    </SelectionControl>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.round },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
