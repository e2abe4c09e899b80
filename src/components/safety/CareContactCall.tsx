import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { toDialString, type CareContact } from '@/lib/settings/careContact';
import { useServices } from '@/store/hooks';

type Props = { contact: CareContact };

export function CareContactCall({ contact: { name, phoneNumber } }: Props): ReactNode {
  const { dialer } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function callContact(): Promise<void> {
    setErrorMessage(undefined);
    try {
      await dialer.dialNumber(toDialString(phoneNumber));
    } catch {
      setErrorMessage("The call didn't start. You can dial this number from any phone.");
    }
  }

  return (
    <SurfaceCard background="primaryContainer">
      <View>
        <AppText variant="bodyBold">{name}</AppText>
        <AppText variant="title" selectable>
          {phoneNumber}
        </AppText>
      </View>
      <ActionButton
        label="Call"
        accessibilityLabel={`Call ${name}`}
        icon="call"
        onPress={callContact}
      />
      <FieldError message={errorMessage} />
    </SurfaceCard>
  );
}
