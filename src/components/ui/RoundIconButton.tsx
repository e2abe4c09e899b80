import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, TARGET_SIZE } from '@/constants/layout';

import { AppIcon, type AppIconName } from './AppIcon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: AppIconName;
  onPress: () => void;
  isOutlined?: boolean;
  isDisabled?: boolean;
};

export function RoundIconButton({ icon, isOutlined, ...touchableProps }: Props): ReactNode {
  const { colors } = useDisplay();

  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        isOutlined && [styles.outlined, { borderColor: colors.controlOutline }],
      ]}
    >
      <AppIcon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE.regular,
    height: TARGET_SIZE.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  outlined: { width: TARGET_SIZE.large, height: TARGET_SIZE.large, borderWidth: 1 },
});
