import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayProvider } from '@/components/theme/DisplayProvider';
import type { Services } from '@/lib/services';
import type { AppearanceSetting } from '@/lib/settings/schema';

import { SystemUiSync } from './SystemUiSync';

type Props = { services: Services; appearance: AppearanceSetting; children: ReactNode };

export function ThemedRoot({ services, appearance, children }: Props): ReactNode {
  return (
    <DisplayProvider appearance={appearance} accessibility={services.accessibility}>
      <View role="main" style={styles.root}>
        {children}
      </View>
      <SystemUiSync systemUi={services.systemUi} appearance={appearance} />
    </DisplayProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
