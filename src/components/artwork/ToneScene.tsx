import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorTone } from '@/constants/colors';

import { ArtworkCanvas } from './ArtworkCanvas';
import { Sprig } from './Sprig';
import { useLandscapeColors } from './useLandscapeColors';

type Props = {
  tone: ColorTone;
  /**
   * Draws around the origin within a radius of 48. Shapes inherit an outline and a surface fill.
   */
  renderSubject: (accentColor: string) => ReactNode;
};

/** A subject inside a halo, between hills and plants in one colour. */
export function ToneScene({ tone, renderSubject }: Props): ReactNode {
  const { colors } = useDisplay();
  const { sun } = useLandscapeColors('morning');
  const toneColor = colors[tone];

  return (
    <ArtworkCanvas height={156} backgroundColor={colors[`${tone}Container`]}>
      <Circle cx={180} cy={128} r={92} fill={colors.surface} opacity={0.3} />
      <Circle cx={180} cy={128} r={60} fill={colors.surface} opacity={0.55} />
      <Path
        d="M0 156C56 136 112 168 184 174S306 140 360 152V200H0Z"
        fill={toneColor}
        opacity={0.14}
      />
      <Path
        d="M0 186C70 166 128 184 196 186S310 170 360 180V200H0Z"
        fill={toneColor}
        opacity={0.2}
      />
      <G opacity={0.75}>
        <Sprig
          transform="translate(46 202) rotate(-6) scale(0.68)"
          stemColor={toneColor}
          leafColor={toneColor}
        />
        <Sprig
          transform="translate(80 204) rotate(14) scale(0.38)"
          stemColor={toneColor}
          leafColor={toneColor}
        />
        <Sprig
          transform="translate(314 202) rotate(5) scale(0.52)"
          stemColor={toneColor}
          leafColor={toneColor}
        />
      </G>
      <G
        transform="translate(180 126)"
        fill={colors.surface}
        stroke={toneColor}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {renderSubject(sun)}
      </G>
    </ArtworkCanvas>
  );
}
