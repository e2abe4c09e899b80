import type { ReactNode } from 'react';

import { ActivityEditor } from '@/components/activity/editor/ActivityEditor';

export default function NewActivityRoute(): ReactNode {
  return <ActivityEditor />;
}
