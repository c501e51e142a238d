import { CanvasTexture, LinearFilter, RepeatWrapping } from 'three';
import { newDrawing } from '~/world/scene/canvas';
import { noise } from '~/world/scene/kit/palette';
import type { Panorama } from '~/world/scene/rooms/venue-art';

/** A city at dusk, for every window in the venue. */
export const SKYLINE: Panorama = { degrees: 120, horizon: 0.52, draw: drawSkyline };
const [WIDTH, HEIGHT] = [2048, 1024];
const HORIZON = HEIGHT * SKYLINE.horizon;

const SKY = [
  [0, '#241A52'],
  [0.2, '#4B2F7E'],
  [0.34, '#A04C8E'],
  [0.44, '#F5806E'],
  [0.52, '#FFCB85'],
] as const;
/** From the farthest row of buildings to the nearest. Sizes are in pixels. */
const ROWS = [
  { color: '#C46C88', wide: 30, tall: 55, below: 6, pane: 0 },
  { color: '#84477E', wide: 42, tall: 105, below: 40, pane: 2 },
  { color: '#532F68', wide: 60, tall: 165, below: 120, pane: 3 },
  { color: '#33204C', wide: 92, tall: 170, below: 230, pane: 4 },
];

function drawSky(drawing: CanvasRenderingContext2D): void {
  const sky = drawing.createLinearGradient(0, 0, 0, HEIGHT);
  for (const [at, color] of SKY) sky.addColorStop(at, color);
  drawing.fillStyle = sky;
  drawing.fillRect(0, 0, WIDTH, HEIGHT);
  drawing.fillStyle = '#FFF4E0B0';
  for (let star = 0; star < 140; star++)
    drawing.fillRect(noise(star) * WIDTH, noise(star + 0.5) * HORIZON * 0.55, 2, 2);
  drawing.fillStyle = '#FFC0A038';
  for (let cloud = 0; cloud < 22; cloud++) {
    drawing.beginPath();
    const [x, y] = [
      150 + noise(cloud + 0.2) * (WIDTH - 300),
      HORIZON - 70 - noise(cloud + 0.7) * 150,
    ];
    drawing.ellipse(x, y, 50 + noise(cloud) * 100, 6, 0, 0, 2 * Math.PI);
    drawing.fill();
  }
}

function drawSkyline(): CanvasTexture {
  const drawing = newDrawing(WIDTH, HEIGHT);
  drawSky(drawing);
  let seed = 0;
  const random = (): number => noise((seed += 1.37));
  for (const { color, wide, tall, below, pane } of ROWS) {
    for (let left = 0; left < WIDTH;) {
      const width = Math.min(WIDTH - left, Math.round(wide * (0.6 + random() * 0.8)));
      const rise = random() ** 2;
      const top = Math.round(HORIZON + below - tall * (0.15 + rise));
      drawing.fillStyle = color;
      drawing.fillRect(left, top, width, HEIGHT);
      if (rise > 0.5) drawing.fillRect(left + width * 0.22, top - 14, width * 0.56, 14);
      if (rise > 0.75) drawing.fillRect(left + width / 2 - 1, top - 44, 3, 30);
      for (let y = top + 8; pane && y < HORIZON + below + 130; y += pane * 3.5) {
        for (let x = left + pane * 2; x < left + width - pane * 2; x += pane * 2.5) {
          const lit = random();
          drawing.fillStyle = lit > 0.85 ? '#FFE2A0' : '#FFB87088';
          if (lit > 0.66) drawing.fillRect(x, y, pane * 1.2, pane * 1.6);
        }
      }
      left += width;
    }
  }
  const texture = new CanvasTexture(drawing.canvas);
  // Mipmaps would draw a seam where the angle wraps.
  return Object.assign(texture, {
    wrapS: RepeatWrapping,
    minFilter: LinearFilter,
    generateMipmaps: false,
  });
}
