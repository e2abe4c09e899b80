import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { createSummaryDocument } from '@/lib/monitor/pdf/summaryDocument';
import type { AppointmentSummary } from '@/lib/monitor/summary';
import { useAnalytics, useServices, useSnackbarStore } from '@/store/hooks';

type Props = { summary: AppointmentSummary };

type OutputAction = 'share_summary' | 'print_summary';

const FAILURE_MESSAGES: Record<OutputAction, string> = {
  share_summary: "The PDF couldn't be shared. Try again, or show this screen instead.",
  print_summary: "The summary couldn't be printed. Try again, or share the PDF instead.",
};

export function SummaryActions({ summary }: Props): ReactNode {
  const { printer } = useServices();
  const analytics = useAnalytics();
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const dismissMessage = useSnackbarStore((state) => state.dismissMessage);
  const [activeAction, setActiveAction] = useState<OutputAction | null>(null);

  async function outputSummary(action: OutputAction): Promise<void> {
    analytics.track(action);
    dismissMessage();
    setActiveAction(action);
    try {
      const htmlDocument = createSummaryDocument(summary);
      if (action === 'share_summary') {
        await printer.sharePdf(htmlDocument);
      } else if ((await printer.printDocument(htmlDocument)) === 'cancelled') {
        showMessage({ text: 'Printing cancelled' });
      }
    } catch {
      showMessage({ text: FAILURE_MESSAGES[action], isError: true });
    }
    setActiveAction(null);
  }

  return (
    <EqualColumns>
      <ActionButton
        label="Share PDF"
        icon="share-outline"
        isDisabled={activeAction === 'print_summary'}
        onPress={() => outputSummary('share_summary')}
      />
      <ActionButton
        label="Print"
        icon="print-outline"
        variant="outlined"
        isDisabled={activeAction === 'share_summary'}
        onPress={() => outputSummary('print_summary')}
      />
    </EqualColumns>
  );
}
