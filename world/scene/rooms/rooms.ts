import { Group, Mesh, type Scene } from 'three';
import type { Zone } from '~/protocol/venue/types';
import { buildRoom } from './build-room';
import {
  newScreenMaterial,
  newSoftMaterial,
  newSolidMaterial,
  newWindowMaterial,
} from './materials';
import { drawSkyline } from './skyline';
import { TitleCard } from './title-card';

/** Builds each room when it is first seen, and keeps it. A room is four draw calls. */
export class Rooms {
  private readonly titleCard = new TitleCard();
  private readonly solid = newSolidMaterial();
  private readonly soft = newSoftMaterial();
  private readonly windows = newWindowMaterial(drawSkyline());
  private readonly screens = newScreenMaterial(this.titleCard.texture);
  private readonly built = new Map<Zone, Group>();
  private shown: Group | undefined;

  show(scene: Scene, zone: Zone, title: string): void {
    this.titleCard.show(title);
    const room = this.built.get(zone) ?? this.build(zone);
    if (room.parent === scene) return;
    this.shown?.removeFromParent();
    this.shown = room;
    scene.add(room);
  }

  private build(zone: Zone): Group {
    const geometry = buildRoom(zone);
    const room = new Group();
    for (const layer of ['screens', 'windows', 'solid', 'soft'] as const) {
      const mesh = new Mesh(geometry[layer], this[layer]);
      // After the people, who hide part of it, and before the marks under their feet.
      room.add(Object.assign(mesh, { frustumCulled: false, renderOrder: 1 }));
    }
    this.built.set(zone, room);
    return room;
  }
}
