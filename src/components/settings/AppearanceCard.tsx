import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { SegmentedOptions } from '@/components/ui/SegmentedOptions';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/layout';
import { APPEARANCE_SETTINGS } from '@/lib/settings/schema';
import { useAppSettingsStore } from '@/store/hooks';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceCard(): ReactNode {
  const appearance = useAppSettingsStore((state) => state.settings.appearance);
  const setAppearance = useAppSettingsStore((state) => state.setAppearance);
  const attemptSave = useSaveAttempt();

  return (
    <SurfaceCard isFullBleed style={{ padding: SPACING.sm - 2 }}>
      <SegmentedOptions
        label="Appearance"
        options={APPEARANCE_SETTINGS}
        optionLabels={APPEARANCE_LABELS}
        value={appearance}
        onChange={(value) => attemptSave(() => setAppearance(value))}
      />
    </SurfaceCard>
  );
}
