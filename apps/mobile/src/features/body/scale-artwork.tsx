import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../ui';

const { tint, glow } = PALETTES.light.tones.body;

const TOES = [
  { cx: 40.5, cy: 33, r: 3.6 },
  { cx: 33.5, cy: 30.5, r: 2.6 },
  { cx: 28, cy: 32, r: 2.3 },
  { cx: 23.8, cy: 35.4, r: 2 },
  { cx: 21.2, cy: 39.8, r: 1.7 },
];

function Footprint({ transform }: { transform?: string }): ReactNode {
  return (
    <G fill={glow} transform={transform}>
      <Path d="M34 38c7 0 10 6 10 13 0 6-3 9-3 15s3 9 3 13c0 5-3 7-7 7-5 0-7-4-8-10-1-9-6-15-6-24 0-8 4-14 11-14z" />
      {TOES.map((toe) => (
        <Circle key={toe.cx} {...toe} />
      ))}
    </G>
  );
}

export function ScaleArtwork({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill={tint} />
      <Rect transform="translate(35 9)" width={30} height={12} rx={6} fill={glow} />
      {[43, 50, 57].map((cx) => (
        <Circle key={cx} cx={cx} cy={15} r={1.8} fill={tint} />
      ))}
      <Footprint />
      <Footprint transform="translate(100 0) scale(-1 1)" />
    </Svg>
  );
}
