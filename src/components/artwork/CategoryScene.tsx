import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import type { ActivityCategory } from '@/lib/activity/schema';

import { BIRD_PATH, CLOUD_PATH, CRESCENT_PATH } from './paths';
import { ToneScene } from './ToneScene';

type Props = { category: ActivityCategory };

function renderClouds(accentColor: string): ReactNode {
  return (
    <>
      <Circle cx={20} cy={-16} r={22} fill={accentColor} stroke="none" />
      <Path d={CLOUD_PATH} transform="translate(-44 -12) scale(1.25)" strokeWidth={2} />
      <Path d={CLOUD_PATH} transform="translate(62 -28) scale(0.5)" stroke="none" />
      <Path d={CLOUD_PATH} transform="translate(-104 -36) scale(0.6)" stroke="none" />
    </>
  );
}

function renderSteppingStones(accentColor: string): ReactNode {
  return (
    <>
      <Circle cx={10} cy={-22} r={19} fill={accentColor} stroke="none" />
      <Ellipse cx={12} cy={9} rx={11} ry={3.5} />
      <Ellipse cx={-8} cy={22} rx={15} ry={5} />
      <Ellipse cx={14} cy={38} rx={19} ry={6} />
      <Ellipse cx={-16} cy={57} rx={25} ry={8} />
      <Path d={BIRD_PATH} transform="translate(-42 -20)" fill="none" strokeWidth={2} />
    </>
  );
}

function renderMoonOverWater(accentColor: string): ReactNode {
  return (
    <>
      <Path
        d={CRESCENT_PATH}
        transform="translate(-2 -14) scale(0.9)"
        fill={accentColor}
        stroke="none"
      />
      <Path
        d="M-42 26q7-6 14 0t14 0t14 0t14 0t14 0t14 0M-28 39q7-6 14 0t14 0t14 0t14 0"
        fill="none"
      />
      <Path d="M30-32v10M25-27h10M-38-16v6M-41-13h6" fill="none" strokeWidth={2} />
    </>
  );
}

function renderKite(accentColor: string): ReactNode {
  return (
    <>
      <Path d="M22-44L36-10L-8 20L-14-32Z" />
      <Path d="M22-44L36-10L11-21ZM-14-32L11-21L-8 20Z" fill={accentColor} />
      <Path d="M-8 20C-14 42-34 24-42 40S-62 54-72 48" fill="none" strokeWidth={2} />
      <Path
        d="M-28 26l8 12v-12l-8 12zM-56 44l10 10l-2-12l-6 14z"
        fill={accentColor}
        strokeWidth={1.5}
      />
    </>
  );
}

const SUBJECT_RENDERERS = {
  mind: renderClouds,
  movement: renderSteppingStones,
  recovery: renderMoonOverWater,
  joy: renderKite,
};

export function CategoryScene({ category }: Props): ReactNode {
  return <ToneScene tone={category} renderSubject={SUBJECT_RENDERERS[category]} />;
}
