import type { ReactNode } from 'react';

import { StackHeader } from '@/components/layout/StackHeader';
import { BaselineForm } from '@/components/monitor/form/BaselineForm';
import { HintText } from '@/components/ui/HintText';

export default function BaselineRoute(): ReactNode {
  return (
    <BaselineForm header={<StackHeader title="Your baseline" />} closesOnSave>
      <HintText
        icon="flag-outline"
        text="Changes here apply to every comparison and summary. Your entries stay as they are."
      />
    </BaselineForm>
  );
}
