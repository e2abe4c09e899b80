import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentRow, type ContentRowProps } from '@/components/ui/ContentRow';
import { SPACING } from '@/constants/layout';

const SAFETY_STATEMENTS: ContentRowProps[] = [
  {
    badge: { icon: 'leaf-outline', tone: 'movement' },
    title: 'For wellbeing only',
    subtitle:
      'Andante gives no medical advice, diagnosis, monitoring or assessment of your treatment.',
  },
  {
    badge: { icon: 'hand-left-outline', tone: 'joy' },
    title: 'Stop if you feel unwell',
    subtitle: 'Stop any activity that causes pain or makes you feel unwell.',
  },
  {
    badge: { icon: 'call-outline', tone: 'primary' },
    title: 'Worried about anything?',
    subtitle: 'Contact your care team. In an emergency, call emergency services.',
  },
];

export function SafetyStatements(): ReactNode {
  return (
    <View style={styles.list}>
      {SAFETY_STATEMENTS.map((point) => (
        <ContentRow key={point.title} {...point} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
});
