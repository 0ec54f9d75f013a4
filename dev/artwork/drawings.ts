import sharp from 'sharp';

interface Palette {
  tint: string;
  glow: string;
  strong: string;
}

const PALETTES = {
  teal: { tint: '#DFF2EF', glow: '#3FBFAE', strong: '#0B7470' },
  violet: { tint: '#F0E9FC', glow: '#AC8EF1', strong: '#6F47C3' },
  green: { tint: '#EBF4DC', glow: '#94C652', strong: '#437218' },
  orange: { tint: '#FFF0E2', glow: '#F99C4F', strong: '#B35100' },
} satisfies Record<string, Palette>;

const drawFigure = (headX: number, headY: number, limbs: string): string =>
  `<circle class="strong" cx="${headX}" cy="${headY}" r="6"/><path class="limb" d="${limbs}"/>`;

const MAT = '<rect class="glow" x="38" y="71" width="84" height="4" rx="2"/>';
const CUSHION = '<rect class="glow" x="54" y="64" width="52" height="12" rx="6"/>';

/** SVG fragments on a 160 × 90 canvas, centred so that a square crop keeps the subject. */
const DRAWINGS = {
  sideStretch: [
    'teal',
    MAT + drawFigure(84, 26, 'M80 50 82 35Q66 26 82 13M82 35l14 10-12 5M80 50 68 69M80 50l12 19'),
  ],
  chairTwist: [
    'teal',
    `<path class="line" d="M64 34v40M64 58h24v16"/>${drawFigure(73, 22, 'M72 31v22h22v19M72 34l14 6 12-10')}`,
  ],
  treePose: [
    'teal',
    MAT + drawFigure(80, 25, 'M80 34v35M80 50l13 5-12 6M80 36Q60 28 79 12M80 36q20-8 1-24'),
  ],
  breath: [
    'violet',
    '<path class="limb" d="M46 36h44a9 9 0 1 0-9-10"/><path class="line" d="M38 47h72a9 9 0 1 0-9-10"/><path class="limb" d="M50 58h46a8 8 0 1 1-8 9"/>',
  ],
  seated: [
    'violet',
    CUSHION +
      drawFigure(
        80,
        24,
        'M80 34v24M80 36 68 50l-9 4M80 36l12 14 9 4M80 58l-20 2 26 3M80 58l20 2-26 3',
      ),
  ],
  moon: [
    'violet',
    '<path class="strong" d="M84 20a26 26 0 1 0 20 38 22 22 0 0 1-20-38"/><circle class="sun" cx="100" cy="32" r="3"/><circle class="glow" cx="112" cy="44" r="2"/><circle class="glow" cx="46" cy="28" r="2"/>',
  ],
  plate: [
    'green',
    '<circle fill="#fff" cx="80" cy="45" r="30"/><path class="glow" d="M79 21a24 24 0 0 0 0 48z"/><path class="sun" d="M81 21a24 24 0 0 1 23 23H81z"/><path fill="#F99C4F" d="M104 46a24 24 0 0 1-23 23V46z"/><path class="thin" d="M40 26v40M35 26v10q5 6 10 0V26M120 66V26q7 10 0 22"/>',
  ],
  bowl: [
    'green',
    '<circle class="glow" cx="66" cy="40" r="11"/><circle class="sun" cx="82" cy="36" r="12"/><circle fill="#F99C4F" cx="97" cy="41" r="9"/><path class="strong" d="M50 44h60a30 28 0 0 1-60 0"/>',
  ],
  scale: [
    'green',
    '<rect class="strong" x="53" y="18" width="54" height="54" rx="12"/><rect fill="#fff" x="69" y="24" width="22" height="9" rx="4"/><path class="line" d="m62 48 8 8 8-10 9 14 11-4"/>',
  ],
  walker: [
    'orange',
    MAT +
      drawFigure(83, 20, 'M82 29l-3 20 11 8 2 12M79 49l-4 11-9 8M82 32l7 10 8 2M82 32l-11 6-3 9'),
  ],
  dumbbell: [
    'orange',
    '<g transform="rotate(-18 80 45)"><path class="limb" d="M48 45h64"/><rect class="glow" x="56" y="27" width="11" height="36" rx="4"/><rect class="glow" x="93" y="27" width="11" height="36" rx="4"/><rect class="strong" x="47" y="34" width="8" height="22" rx="3"/><rect class="strong" x="105" y="34" width="8" height="22" rx="3"/></g>',
  ],
  jumpRope: [
    'orange',
    `<path class="thin" d="M60 48C44 -2 116 -2 100 48"/><ellipse class="glow" cx="80" cy="77" rx="14" ry="2"/>${drawFigure(80, 25, 'M80 34v18l-4 16M80 52l4 16M80 36 68 46l-8 2M80 36l12 10 8 2')}`,
  ],
  tape: [
    'teal',
    '<rect class="sun" x="70" y="56" width="54" height="11" rx="2"/><path class="thin" d="M96 57v4m8-4v4m8-4v4"/><circle class="strong" cx="68" cy="44" r="23"/><circle fill="#fff" cx="68" cy="44" r="9"/>',
  ],
} satisfies Record<string, [keyof typeof PALETTES, string]>;

export type DrawingName = keyof typeof DRAWINGS;

export function renderDrawing(name: DrawingName): Promise<Buffer> {
  const [paletteName, fragment] = DRAWINGS[name];
  const { tint, glow, strong } = PALETTES[paletteName];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 90" width="1280" height="720">
    <style>
      .strong { fill: ${strong} } .glow { fill: ${glow} } .sun { fill: #F4C247 }
      .limb, .line, .thin { fill: none; stroke: ${strong}; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round }
      .line { stroke: ${glow}; stroke-width: 4 } .thin { stroke-width: 1.8 }
    </style>
    <rect width="160" height="90" fill="${tint}"/>
    <path class="glow" opacity=".2" d="M0 70Q40 52 80 70t80-6v26H0z"/>
    <circle cx="80" cy="45" r="38" fill="#fff" opacity=".6"/><circle class="sun" cx="136" cy="20" r="7"/>
    ${fragment}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82, mozjpeg: true }).toBuffer();
}
