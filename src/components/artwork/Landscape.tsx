import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { DayPeriod } from '@/lib/dates/dayPeriod';

import { ArtworkCanvas } from './ArtworkCanvas';
import { BIRD_PATH, CLOUD_PATH, CRESCENT_PATH } from './paths';
import { Sprig } from './Sprig';
import { useLandscapeColors } from './useLandscapeColors';

type Props = { period: DayPeriod; height?: number };

const SUN_TRANSFORMS: Record<DayPeriod, string> = {
  morning: 'translate(190 122)',
  afternoon: 'translate(212 102) scale(0.62)',
  evening: 'translate(252 128)',
  night: 'translate(196 106) scale(0.75)',
};

export function Landscape({ period, height = 200 }: Props): ReactNode {
  const colors = useLandscapeColors(period);
  const sprigColors = { stemColor: colors.stem, leafColor: colors.leaf };

  return (
    <ArtworkCanvas height={height} backgroundColor={colors.sky}>
      <G transform={SUN_TRANSFORMS[period]}>
        <Circle r={104} fill={colors.halo} opacity={0.45} />
        <Circle r={68} fill={colors.halo} />
        {period === 'night' ? (
          <Path d={CRESCENT_PATH} fill={colors.sun} />
        ) : (
          <Circle r={34} fill={colors.sun} />
        )}
      </G>
      {period === 'afternoon' && (
        <G fill={colors.path}>
          <Path d={CLOUD_PATH} transform="translate(104 90) scale(0.7)" />
          <Path d={CLOUD_PATH} transform="translate(286 88) scale(0.5)" />
        </G>
      )}
      {period === 'evening' && (
        <G fill="none" stroke={colors.leaf} strokeWidth={1.6} strokeLinecap="round">
          <Path d={BIRD_PATH} transform="translate(134 92)" />
          <Path d={BIRD_PATH} transform="translate(160 104) scale(0.75)" />
        </G>
      )}
      {period === 'night' && (
        <Path
          d="M112 88h.1M136 46h.1M268 58h.1M292 92h.1M326 40h.1M44 44h.1"
          stroke={colors.path}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
      <Path d="M0 134C50 108 104 112 160 136S290 112 360 122V200H0Z" fill={colors.farHill} />
      <Path d="M0 166C70 150 130 142 200 148S310 138 360 150V200H0Z" fill={colors.nearHill} />
      <Path
        d="M128 200C150 178 224 176 206 163C198 157 180 154 190 147L197 148C192 153 222 156 232 165C246 180 200 186 196 200Z"
        fill={colors.path}
      />
      <Path
        d="M0 168C40 162 90 178 122 200H0ZM360 170C320 168 272 182 246 200H360Z"
        fill={colors.foreground}
      />
      <Sprig transform="translate(48 194) rotate(-5) scale(0.76)" {...sprigColors} />
      <Sprig transform="translate(86 200) rotate(16) scale(0.42)" {...sprigColors} />
      <Sprig transform="translate(318 196) rotate(4) scale(0.55)" {...sprigColors} />
    </ArtworkCanvas>
  );
}
