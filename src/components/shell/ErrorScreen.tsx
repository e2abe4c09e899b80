import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Landscape } from '@/components/artwork/Landscape';
import { ContentColumn } from '@/components/layout/ContentColumn';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { SPACING } from '@/constants/layout';

type Props = { retry: () => unknown };

/** Uses neither the stores nor the router, because either may be what failed. */
export function ErrorScreen({ retry }: Props): ReactNode {
  const { colors } = useDisplay();

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <ContentColumn>
          <IllustratedCard
            artwork={<Landscape period="evening" />}
            title="Something went wrong"
            description="Your saved records haven't been changed. If trying again doesn't work, close Andante and open it again."
          >
            <ActionButton label="Try again" onPress={retry} />
          </IllustratedCard>
        </ContentColumn>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
});
