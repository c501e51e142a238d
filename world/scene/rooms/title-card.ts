import { CanvasTexture } from 'three';
import { THEME } from '~/protocol/colors';
import { newDrawing } from '~/world/scene/canvas';
import { fitText, LINE_HEIGHT } from './fit-text';

const LONGEST_SIDE = 1024;
/** The share of the card that the title may take. */
const TEXT_SHARE = { width: 0.84, height: 0.625 };
const LARGEST_TYPE = 128;
const playbill = (size: number): string => `bold ${size}px Georgia, 'Noto Serif', serif`;

/** A screen's picture: the event's title as a playbill. */
export class TitleCard {
  readonly texture: CanvasTexture;
  private readonly drawing: CanvasRenderingContext2D;
  private title: string | null = null;

  /** `aspect` is the screen's width over its height. */
  constructor(aspect: number) {
    const height = LONGEST_SIDE / Math.max(1, aspect);
    this.drawing = newDrawing(Math.round(height * aspect), Math.round(height));
    this.texture = new CanvasTexture(this.drawing.canvas);
    this.drawing.textAlign = 'center';
    this.drawing.textBaseline = 'middle';
  }

  show(title: string): void {
    if (title === this.title) return;
    this.title = title;
    const { drawing } = this;
    const { width, height } = drawing.canvas;
    this.drawGround();
    drawing.direction = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u.test(title)
      ? 'rtl'
      : 'ltr';
    drawing.font = playbill(100);
    const { size, lines } = fitText(
      title,
      { width: width * TEXT_SHARE.width, height: height * TEXT_SHARE.height },
      LARGEST_TYPE,
      (text) => drawing.measureText(text).width / 100,
    );
    drawing.font = playbill(size);
    drawing.fillStyle = THEME.text;
    lines.forEach((line, index) => {
      drawing.fillText(
        line,
        width / 2,
        height / 2 + (index - (lines.length - 1) / 2) * size * LINE_HEIGHT,
      );
    });
    this.texture.needsUpdate = true;
  }

  private drawGround(): void {
    const { drawing } = this;
    const { width, height } = drawing.canvas;
    const glow = drawing.createRadialGradient(width / 2, -60, 0, width / 2, -60, width * 0.7);
    glow.addColorStop(0, '#B8506A');
    glow.addColorStop(0.5, '#55275A');
    glow.addColorStop(1, THEME.seat);
    drawing.fillStyle = glow;
    drawing.fillRect(0, 0, width, height);
    drawing.fillStyle = THEME.brass;
    for (const y of [50, height - 50]) {
      drawing.fill(
        new Path2D(
          `M${width / 2} ${y - 13}l13 13l-13 13l-13 -13zm30 11h170v4h-170zm-60 0h-170v4h170z`,
        ),
      );
    }
  }
}
