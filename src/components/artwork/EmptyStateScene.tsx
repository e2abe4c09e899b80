import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { ColorTone } from '@/constants/colors';

import { ToneScene } from './ToneScene';

type Props = { subject: keyof typeof SUBJECT_RENDERERS; tone?: ColorTone };

function renderMagnifier(accentColor: string): ReactNode {
  return (
    <>
      <Path d="M14 14L36 36" strokeWidth={7} />
      <Circle cx={-7} cy={-7} r={29} />
      <Path d="M-20 6C-22-12-10-22 8-22C8-4-2 8-20 6Z" fill={accentColor} stroke="none" />
      <Path d="M-21 7L-3-11" strokeWidth={2} />
    </>
  );
}

function renderNotebook(accentColor: string): ReactNode {
  return (
    <>
      <Circle cy={-24} r={20} fill={accentColor} stroke="none" />
      <Path d="M0-14C-12-24-30-24-44-20V30C-30 26-12 26 0 36C12 26 30 26 44 30V-20C30-24 12-24 0-14V36" />
      <Path d="M-34-7q13-2 24 4M-34 5q13-2 24 4" fill="none" strokeWidth={2} />
    </>
  );
}

function renderCalendar(accentColor: string): ReactNode {
  return (
    <>
      <Rect x={-36} y={-30} width={72} height={66} rx={12} />
      <Path d="M-36-10H36M-18-38v14M18-38v14" fill="none" />
      <Path d="M-20 5h.1M0 5h.1M20 5h.1M-20 21h.1" strokeWidth={6} />
      <Circle cy={21} r={8} fill={accentColor} stroke="none" />
    </>
  );
}

function renderSpeechBubbles(accentColor: string): ReactNode {
  return (
    <>
      <Path
        d="M4-4H34a10 10 0 0 1 10 10V20a10 10 0 0 1-10 10v9l-11-9H4z"
        fill={accentColor}
        stroke="none"
      />
      <Path d="M-30-34H14a12 12 0 0 1 12 12V2a12 12 0 0 1-12 12H-14l-15 13V14A12 12 0 0 1-42 2V-22a12 12 0 0 1 12-12z" />
      <Path d="M-23-10h.1M-8-10h.1M7-10h.1" strokeWidth={6} />
    </>
  );
}

function renderFlag(accentColor: string): ReactNode {
  return (
    <>
      <Path d="M-20-34C-2-46 12-22 34-34V4C12 16-2-8-20 4Z" fill={accentColor} />
      <Path d="M-20-40V46" strokeWidth={4} />
    </>
  );
}

const SUBJECT_RENDERERS = {
  magnifier: renderMagnifier,
  notebook: renderNotebook,
  calendar: renderCalendar,
  speechBubbles: renderSpeechBubbles,
  flag: renderFlag,
};

export function EmptyStateScene({ subject, tone = 'primary' }: Props): ReactNode {
  return <ToneScene tone={tone} renderSubject={SUBJECT_RENDERERS[subject]} />;
}
