import type { ReactNode } from 'react';

import { HintText } from '@/components/ui/HintText';
import { formatClockTime } from '@/lib/dates/dateFormat';
import type { Reflection } from '@/lib/reflection/schema';

import { TextCard } from './TextCard';

type Props = { reflection: Reflection };

export function ReflectionDetails({ reflection: { text, createdAt } }: Props): ReactNode {
  return (
    <>
      <TextCard title="What you wrote" text={text} />
      <HintText
        icon="lock-closed-outline"
        text={`Saved at ${formatClockTime(createdAt)}. Private, and never part of your summary.`}
      />
    </>
  );
}
