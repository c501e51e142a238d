import { Mesh, PlaneGeometry, type ShaderMaterial } from 'three';
import type { ScreenSlot } from '~/protocol/venue/types';
import { newScreenMaterial } from './materials';
import { TitleCard } from './title-card';

/** What stands in a screen slot. It has a picture of its own, so no other screen changes with it. */
export class Screen {
  readonly mesh: Mesh<PlaneGeometry, ShaderMaterial>;
  private readonly titleCard: TitleCard;

  constructor({ x, y, z, yaw, width, height }: ScreenSlot) {
    this.titleCard = new TitleCard(width / height);
    this.mesh = new Mesh(
      new PlaneGeometry(width, height).rotateY(yaw).translate(x, y, z),
      newScreenMaterial(this.titleCard.texture),
    );
  }

  showTitle(title: string): void {
    this.titleCard.show(title);
  }

  dispose(): void {
    for (const part of [this.mesh.geometry, this.mesh.material, this.titleCard.texture])
      part.dispose();
  }
}
