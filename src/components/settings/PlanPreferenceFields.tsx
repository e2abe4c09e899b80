import type { ReactNode } from 'react';

import { CategoryPicker } from '@/components/activity/CategoryPicker';
import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { toggleValue } from '@/lib/arrays';
import type { PlanPreferences } from '@/lib/settings/schema';

import { MaxMinutesSlider } from './MaxMinutesSlider';

type Props = { value: PlanPreferences; onChange: (value: PlanPreferences) => void };

const CATEGORY_QUESTION = 'What would you like more of?';

export function PlanPreferenceFields({ value, onChange }: Props): ReactNode {
  return (
    <>
      <SurfaceCard>
        <AppText variant="bodyBold" role="heading">
          {CATEGORY_QUESTION}
        </AppText>
        <CategoryPicker
          label={CATEGORY_QUESTION}
          selection={value.preferredCategories}
          onPress={(category) =>
            onChange({
              ...value,
              preferredCategories: toggleValue(value.preferredCategories, category),
            })
          }
        />
      </SurfaceCard>
      <MaxMinutesSlider
        value={value.maxMinutes}
        onChange={(maxMinutes) => onChange({ ...value, maxMinutes })}
      />
    </>
  );
}
