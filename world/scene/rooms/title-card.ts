import { CanvasTexture } from 'three';
import { newDrawing } from '~/world/scene/canvas';
import { THEME } from '~/world/scene/colors';
import { fitText, LINE_HEIGHT } from './fit-text';

const [WIDTH, HEIGHT] = [1024, 512];
const TEXT_BOX = { width: 860, height: 320 };
const LARGEST_TYPE = 128;
const playbill = (size: number): string => `bold ${size}px Georgia, 'Noto Serif', serif`;

/** The picture on the venue's screens: the event's title as a playbill. */
export class TitleCard {
  private readonly drawing = newDrawing(WIDTH, HEIGHT);
  readonly texture = new CanvasTexture(this.drawing.canvas);
  private title: string | null = null;

  constructor() {
    this.drawing.textAlign = 'center';
    this.drawing.textBaseline = 'middle';
  }

  show(title: string): void {
    if (title === this.title) return;
    this.title = title;
    const { drawing } = this;
    this.drawGround();
    drawing.direction = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u.test(title)
      ? 'rtl'
      : 'ltr';
    drawing.font = playbill(100);
    const { size, lines } = fitText(
      title,
      TEXT_BOX,
      LARGEST_TYPE,
      (text) => drawing.measureText(text).width / 100,
    );
    drawing.font = playbill(size);
    drawing.fillStyle = THEME.text;
    lines.forEach((line, index) => {
      drawing.fillText(
        line,
        WIDTH / 2,
        HEIGHT / 2 + (index - (lines.length - 1) / 2) * size * LINE_HEIGHT,
      );
    });
    this.texture.needsUpdate = true;
  }

  private drawGround(): void {
    const { drawing } = this;
    const glow = drawing.createRadialGradient(WIDTH / 2, -60, 0, WIDTH / 2, -60, WIDTH * 0.7);
    glow.addColorStop(0, '#B8506A');
    glow.addColorStop(0.5, '#55275A');
    glow.addColorStop(1, THEME.seat);
    drawing.fillStyle = glow;
    drawing.fillRect(0, 0, WIDTH, HEIGHT);
    drawing.fillStyle = THEME.brass;
    for (const y of [50, HEIGHT - 50]) {
      drawing.fill(
        new Path2D(
          `M${WIDTH / 2} ${y - 13}l13 13l-13 13l-13 -13zm30 11h170v4h-170zm-60 0h-170v4h170z`,
        ),
      );
    }
  }
}
