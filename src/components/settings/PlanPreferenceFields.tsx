import type { ReactNode } from 'react';

import type { PlanPreferences } from '@/lib/settings/schema';

import { CategoryPicker } from './CategoryPicker';
import { MaxMinutesSlider } from './MaxMinutesSlider';

type Props = { value: PlanPreferences; onChange: (value: PlanPreferences) => void };

export function PlanPreferenceFields({ value, onChange }: Props): ReactNode {
  return (
    <>
      <CategoryPicker
        value={value.preferredCategories}
        onChange={(preferredCategories) => onChange({ ...value, preferredCategories })}
      />
      <MaxMinutesSlider
        value={value.maxMinutes}
        onChange={(maxMinutes) => onChange({ ...value, maxMinutes })}
      />
    </>
  );
}
