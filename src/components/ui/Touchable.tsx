import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

type Props = {
  /** The accessible name. It starts with the visible text, for voice control. */
  label: string;
  hint?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
  isChecked?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Touchable({
  label,
  hint,
  onPress,
  role = 'button',
  isChecked,
  isSelected,
  isDisabled,
  isBusy,
  style,
  children,
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
