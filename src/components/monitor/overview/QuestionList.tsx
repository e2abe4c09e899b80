import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinedRows } from '@/components/ui/JoinedRows';
import { LinkRow } from '@/components/ui/LinkRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { QUESTIONS_HEADING } from '@/lib/monitor/labels';
import { useMonitorStore } from '@/store/hooks';

export function QuestionList(): ReactNode {
  const questions = useMonitorStore((state) => state.questions);

  return (
    <>
      <SectionHeading>{QUESTIONS_HEADING}</SectionHeading>
      <JoinedRows>
        {questions.map(({ id, text }) => (
          <LinkRow
            key={id}
            title={text}
            badge={{ icon: 'chatbubble-outline', tone: 'monitor' }}
            onPress={() => router.navigate({ pathname: '/monitor/question', params: { id } })}
          />
        ))}
        <LinkRow
          title="Add a question"
          subtitle="It goes in your summary"
          badge={{ icon: 'add', tone: 'primary' }}
          onPress={() => router.navigate('/monitor/question')}
        />
      </JoinedRows>
    </>
  );
}
