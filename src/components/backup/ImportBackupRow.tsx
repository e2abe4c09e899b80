import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';

import { ImportSheet } from './ImportSheet';
import { useBackupImport } from './useBackupImport';

type Props = { title: string; subtitle: string };

export function ImportBackupRow({ title, subtitle }: Props): ReactNode {
  const { state, startImport, replaceAll, cancelImport } = useBackupImport();

  return (
    <>
      <LinkRow
        title={title}
        subtitle={subtitle}
        badge={{ icon: 'download-outline', tone: 'primary' }}
        onPress={startImport}
      />
      {state && <ImportSheet state={state} onReplace={replaceAll} onCancel={cancelImport} />}
    </>
  );
}
