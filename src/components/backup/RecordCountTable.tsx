import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/layout';
import {
  countRecords,
  type BackupCollectionName,
  type BackupCollections,
} from '@/lib/backup/backupFile';
import { formatInteger } from '@/lib/text';
import { useBackupStore } from '@/store/hooks';

type Props = { backupCollections: BackupCollections };

/** An optional row is left out when both of its counts are zero. */
const ROWS: { name: BackupCollectionName; label: string; isOptional?: boolean }[] = [
  { name: 'checkIns', label: 'Check-ins' },
  { name: 'plans', label: 'Plans' },
  { name: 'sessions', label: 'Activity sessions' },
  { name: 'reflections', label: 'Reflections' },
  { name: 'baseline', label: 'Baseline' },
  { name: 'monitorEntries', label: 'Monitor entries' },
  { name: 'activities', label: 'Your activities' },
  { name: 'treatmentDates', label: 'Treatment days', isOptional: true },
  { name: 'questions', label: 'Questions', isOptional: true },
  { name: 'careContact', label: 'Someone to call', isOptional: true },
];

export function RecordCountTable({ backupCollections }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const [deviceCollections] = useState(useBackupStore((state) => state.getBackupCollections));
  const rows = ROWS.map((row) => ({
    ...row,
    deviceCount: countRecords(deviceCollections[row.name]),
    backupCount: countRecords(backupCollections[row.name]),
  })).filter((row) => !row.isOptional || row.deviceCount + row.backupCount > 0);

  return (
    <View style={[styles.table, { backgroundColor: colors.surfaceVariant }]}>
      {!isLargeText && (
        <View aria-hidden style={styles.row}>
          <AppText variant="secondaryBold" style={styles.deviceHeader}>
            This phone
          </AppText>
          <AppText variant="secondaryBold" style={styles.count}>
            Backup
          </AppText>
        </View>
      )}
      {rows.map(({ label, deviceCount, backupCount }) => {
        const description = `${label}: ${deviceCount} on this phone, ${backupCount} in the backup`;
        return isLargeText ? (
          <AppText key={label} variant="secondary">
            {description}
          </AppText>
        ) : (
          <View key={label} accessible role="group" aria-label={description} style={styles.row}>
            <AppText variant="secondary" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="secondary">{formatInteger(deviceCount)}</AppText>
            <AppText variant="secondaryBold" style={styles.count}>
              {formatInteger(backupCount)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs + 2, padding: SPACING.md, borderRadius: RADII.field },
  row: { flexDirection: 'row' },
  label: { flex: 1 },
  deviceHeader: { flex: 1, textAlign: 'right' },
  count: { width: '26%', textAlign: 'right' },
});
