import { CanvasTexture } from 'three';
import { type Avatar, OUTFITS } from '~/protocol/avatar';
import { newDrawing } from '~/world/scene/canvas';

/** The part of the trunk that a pattern covers, in metres: it is projected on from the front or the back. */
export const PATTERN = { top: 1.4, width: 0.5, height: 1 };
const CELL = { width: 256, height: 512 };

// Not colours but choices, which the shader fills in: red picks the second colour, green white,
// both together skin, and blue darkens.
const INK = {
  primary: '#000',
  secondary: '#f00',
  white: '#0f0',
  skin: '#ff0',
  fold: '#003',
  seam: '#007',
  dark: '#00d',
  secondaryFold: '#f05',
};

/** An SVG path in centimetres, from the middle of the neck downwards. It is drawn mirrored too. */
type Patch = readonly [ink: keyof typeof INK, path: string];

const dot = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const LAPELS: Patch[] = [
  ['seam', 'M6 1L11.6 10L9.2 12.6L12 14.6L0 39V34Z'],
  ['fold', 'M6 1L10.8 9.8L8.2 12.6L11 14.8L0 37.6V34Z'],
];
const JACKET_FRONT: Patch[] = [
  ['seam', 'M7 49H15V50.2H7ZM-.3 38H.3V54L4.5 65H-.3Z'],
  ['dark', dot(0, 41, 1) + dot(0, 47.5, 1)],
];
const JACKET_BACK: Patch[] = [
  ['fold', 'M0 0H10L9 8H0Z'],
  ['seam', 'M0 8H9V8.6H0ZM0 48H.35V65H0Z'],
  ['fold', 'M0 8H.25V48H0Z'],
];
const BELT: Patch = ['dark', 'M0 50.4H25V56H0Z'];
const KNIT: Patch[] = [
  ['secondary', 'M0 21H25V26H0ZM0 28H25V29.4H0Z'],
  ['fold', 'M0 49H25V56H0Z'],
];
const SASH: Patch[] = [
  ['secondary', 'M0 38.5H25V43H0ZM0 88H25V90H0Z'],
  ['fold', 'M4 43L7.5 88H5.5ZM9 43L17 88H15Z'],
];

const PATTERNS: Record<Avatar['outfit'], { front: Patch[]; back: Patch[] }> = {
  suit: {
    front: [
      ...LAPELS,
      ['white', 'M0 0H6.4L5.6 14L0 35Z'],
      ['secondary', 'M0 5.5H2.1L1.2 9.5L2.7 25L0 35Z'],
      ['secondaryFold', 'M0 9.2H1.3V10H0Z'],
      ['skin', 'M0 0H4.5L0 5.8Z'],
      ...JACKET_FRONT,
    ],
    back: [...JACKET_BACK, ['white', 'M0 0H8V3.4H0Z']],
  },
  blazer: {
    front: [
      ...LAPELS,
      ['seam', 'M0 0H7V20L5 40L7 65H0ZM9 49H16V50.2H9Z'],
      ['secondary', 'M0 0H6.4V20L4.3 40L6.3 65H0Z'],
      ['secondaryFold', 'M0 61H6L6.3 65H0Z'],
      ['skin', 'M0 0H5.6Q5.6 10 0 10Z'],
    ],
    back: JACKET_BACK,
  },
  shirt: {
    front: [
      ['fold', 'M0 8H1.4V51H0ZM5.5 19H12.5V26L9 27.5L5.5 26Z'],
      ['seam', 'M0 10L5 14.6L10.4 5L7 0H0Z'],
      [
        'secondary',
        'M0 9L5 13.4L9.6 4.6L7 0H0Z' + [16, 24, 32, 40].map((y) => dot(0, y, 0.7)).join(''),
      ],
      ['skin', 'M0 0H5.4L0 9.6Z'],
      BELT,
      ['white', 'M0 50.8H1.9V53.8H0Z'],
    ],
    back: [['fold', 'M0 15H25V15.7H0Z'], ['secondary', 'M0 0H9.6V6H0Z'], BELT],
  },
  sweater: {
    front: [
      ...KNIT,
      ['fold', 'M0 0H9.6Q9.6 12.5 0 12.5Z'],
      ['white', 'M0 5.5L4 11L8 4L6 0H0Z'],
      ['skin', 'M0 0H4.8L0 6Z'],
    ],
    back: [...KNIT, ['white', 'M0 0H8V4.4H0Z']],
  },
  dress: {
    front: [
      ...SASH,
      ['secondary', 'M0 0H9.4Q9.4 13.6 0 15Z'],
      ['skin', 'M0 0H8.2Q8.2 12.4 0 13.6Z'],
    ],
    back: [...SASH, ['skin', 'M0 0H8.2Q8.2 8 0 8Z']],
  },
};

/** Lapels, collars, ties and belts for every outfit: a column each, fronts above backs. */
export function drawWardrobe(): CanvasTexture {
  const drawing = newDrawing(CELL.width * OUTFITS.length, CELL.height * 2);
  drawing.fillRect(0, 0, drawing.canvas.width, drawing.canvas.height);
  const scale = CELL.width / (PATTERN.width * 100);
  OUTFITS.forEach((outfit, column) => {
    const { front, back } = PATTERNS[outfit];
    [front, back].forEach((patches, row) => {
      for (const [ink, path] of patches) {
        drawing.fillStyle = INK[ink];
        for (const side of [-1, 1]) {
          drawing.setTransform(
            side * scale,
            0,
            0,
            scale,
            (column + 0.5) * CELL.width,
            row * CELL.height,
          );
          drawing.fill(new Path2D(path));
        }
      }
    });
  });
  const texture = new CanvasTexture(drawing.canvas);
  texture.flipY = false;
  return texture;
}
