import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

type Props = { transform: string; stemColor: string; leafColor: string };

const LEAF_TRANSFORMS = [
  'translate(0.6 -20) rotate(-152)',
  'translate(0.6 -30) rotate(-24) scale(1.04)',
  'translate(0.8 -46) rotate(-146) scale(0.92)',
  'translate(1.2 -56) rotate(-30) scale(0.92)',
  'translate(2.2 -71) rotate(-136) scale(0.76)',
  'translate(3 -79) rotate(-36) scale(0.72)',
  'translate(5.6 -94) rotate(-76) scale(0.74)',
];

export function Sprig({ transform, stemColor, leafColor }: Props): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d="M0 0C2-30-2-62 6-96"
        fill="none"
        stroke={stemColor}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      {LEAF_TRANSFORMS.map((leafTransform, index) => (
        <Path
          key={leafTransform}
          transform={leafTransform}
          d="M0 0C8-12 26-12 38 0C26 11 8 11 0 0Z"
          fill={index % 2 === 0 ? leafColor : stemColor}
        />
      ))}
    </G>
  );
}
