import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/form/AppTextInput';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { RoundIconButton } from '@/components/ui/RoundIconButton';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';

type Props = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: Props): ReactNode {
  const { isLargeText } = useDisplay();

  return (
    <View style={styles.field}>
      <AppTextInput
        label="Search activities"
        placeholder={isLargeText ? 'Search' : 'Search activities'}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <AppIcon name="search" color="textSecondary" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <RoundIconButton label="Clear search" icon="close" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: TARGET_SIZE.regular, borderRadius: RADII.sheet },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: SPACING.xs },
});
