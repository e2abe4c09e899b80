import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SPACING } from '@/constants/layout';
import { useAppSettingsStore } from '@/store/hooks';

import { CareContactCall } from './CareContactCall';
import { SafetyStatements } from './SafetyStatements';

type Props = { onClose: () => void };

export function SafetySheet({ onClose }: Props): ReactNode {
  const careContact = useAppSettingsStore((state) => state.careContact);

  function editContact(): void {
    onClose();
    router.navigate('/settings/contact');
  }

  return (
    <BottomSheet title="Safety information" onClose={onClose}>
      {careContact && <CareContactCall contact={careContact} />}
      <SafetyStatements />
      <View style={{ gap: SPACING.sm }}>
        <ActionButton
          label={careContact ? 'Change who to call' : 'Add someone to call'}
          variant={careContact ? 'text' : 'tonal'}
          onPress={editContact}
        />
        <ActionButton label="Close" variant="outlined" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
