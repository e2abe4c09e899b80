import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePendingAction } from '@/components/hooks/usePendingAction';
import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorName } from '@/constants/colors';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';

import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';
import { BusyIndicator } from './BusyIndicator';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** While a returned promise is pending, the button ignores presses. */
  onPress: () => unknown;
  /** Replaces `label` for screen readers when `label` needs its context. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: AppIconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

type ButtonVariant =
  'filled' | 'tonal' | 'outlined' | 'text' | 'subtle' | 'destructive' | 'destructiveText';
type ButtonColors = { content: ColorName; background?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'primary', background: 'primaryContainer' },
  outlined: { content: 'textPrimary', background: 'surface', border: 'controlOutline' },
  text: { content: 'primary' },
  subtle: { content: 'textSecondary' },
  destructive: { content: 'onPrimary', background: 'error' },
  destructiveText: { content: 'error' },
};

export function ActionButton({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
  style,
}: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const { isBusy, runAction } = usePendingAction();
  const { content, background, border } = VARIANT_COLORS[variant];

  function renderIcon(): ReactNode {
    if (isBusy) {
      return <BusyIndicator color={content} />;
    }
    return (
      icon && !isLargeText && <AppIcon name={icon} size={isCompact ? 18 : 20} color={content} />
    );
  }

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => runAction(onPress)}
      isDisabled={isDisabled}
      isBusy={isBusy}
      style={[
        styles.button,
        (isCompact || !background) && styles.compact,
        (isLargeText || !background) && styles.narrowPadding,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {renderIcon()}
      <AppText variant={isCompact ? 'secondaryBold' : 'bodyBold'} color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TARGET_SIZE.regular,
    maxWidth: '100%',
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  compact: { minHeight: TARGET_SIZE.regular, paddingHorizontal: SPACING.lg + 2 },
  narrowPadding: { paddingHorizontal: SPACING.sm },
});
