import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { useScrollOnError } from '@/components/form/useScrollOnError';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { OptionCard } from '@/components/ui/OptionCard';
import { SPACING } from '@/constants/layout';
import { FEELING_LABELS } from '@/lib/reflection/labels';
import { FEELINGS, type ReflectionFormValues } from '@/lib/reflection/schema';

import { FEELING_ICONS } from './feelingIcons';

type Props = { control: Control<ReflectionFormValues> };

export function FeelingField({ control }: Props): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'feeling' });
  const viewRef = useScrollOnError(ref);

  return (
    <View ref={viewRef} style={styles.field}>
      <FieldError message={error?.message} />
      <View role="radiogroup" aria-label="Feeling">
        <EqualColumns>
          {FEELINGS.map((feeling) => {
            const isChecked = feeling === value;
            const color = isChecked ? 'primary' : 'textPrimary';
            const icon = FEELING_ICONS[feeling];
            return (
              <OptionCard
                key={feeling}
                role="radio"
                label={FEELING_LABELS[feeling]}
                isChecked={isChecked}
                onPress={() => onChange(feeling)}
                style={styles.option}
              >
                <AppIcon name={isChecked ? icon : `${icon}-outline`} size={34} color={color} />
                <AppText variant="bodyBold" color={color}>
                  {FEELING_LABELS[feeling]}
                </AppText>
              </OptionCard>
            );
          })}
        </EqualColumns>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  option: {
    flexDirection: 'column',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.lg,
  },
});
