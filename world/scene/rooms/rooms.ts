import { BackSide, BoxGeometry, Mesh, MeshBasicMaterial, type Scene } from 'three';
import type { Zone } from '../../../protocol/venue/types';

export class Rooms {
  private readonly box = new Mesh(
    new BoxGeometry(),
    [0xf0dcc0, 0xf0dcc0, 0xfbf4ee, 0xc8955f, 0xe3cdb0, 0x6b2d5c].map(
      (color) => new MeshBasicMaterial({ color, side: BackSide }),
    ),
  );

  show(scene: Scene, zone: Zone, title: string): void {
    this.box.name = title;
    this.box.scale.set(zone.width, zone.height, zone.depth);
    this.box.position.y = zone.height / 2;
    if (this.box.parent !== scene) scene.add(this.box);
  }
}
