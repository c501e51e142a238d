import { Group, Mesh, type Scene, type ShaderMaterial, type Texture } from 'three';
import type { Venue, Zone } from '~/protocol/venue/types';
import { buildRoom } from './build-room';
import { newSoftMaterial, newSolidMaterial, newWindowMaterial } from './materials';
import { Screen } from './screen';
import type { VenueArt } from './venue-art';

const LAYERS = ['windows', 'solid', 'soft'] as const;

interface Room {
  group: Group;
  layers: Mesh[];
  screens: Screen[];
}

/**
 * One venue's rooms. Each is built when it is first seen, and kept. A room is three draw calls,
 * and one for each screen.
 */
export class Rooms {
  private readonly panorama: Texture;
  private readonly materials: Record<(typeof LAYERS)[number], ShaderMaterial>;
  private readonly built = new Map<Zone, Room>();
  private shown: Group | undefined;

  constructor(
    readonly venue: Venue,
    readonly art: VenueArt,
  ) {
    this.panorama = art.panorama.draw();
    this.materials = {
      solid: newSolidMaterial(),
      soft: newSoftMaterial(),
      windows: newWindowMaterial(art.panorama, this.panorama),
    };
  }

  show(scene: Scene, zone: Zone, title: string): void {
    const { group, screens } = this.built.get(zone) ?? this.build(zone);
    for (const screen of screens) screen.showTitle(title);
    if (group.parent === scene) return;
    this.shown?.removeFromParent();
    this.shown = group;
    scene.add(group);
  }

  dispose(): void {
    this.shown?.removeFromParent();
    const parts = [...this.built.values()].flatMap(({ layers, screens }) => [
      ...layers.map(({ geometry }) => geometry),
      ...screens,
    ]);
    for (const part of [...parts, ...Object.values(this.materials), this.panorama]) part.dispose();
  }

  private build(zone: Zone): Room {
    const geometry = buildRoom(this.art, zone);
    const layers = LAYERS.map((layer) => new Mesh(geometry[layer], this.materials[layer]));
    const screens = zone.screens.map((slot) => new Screen(slot));
    const room = { group: new Group(), layers, screens };
    for (const mesh of [...layers, ...screens.map((screen) => screen.mesh)]) {
      // After the people, who hide part of it, and before the marks under their feet.
      room.group.add(Object.assign(mesh, { frustumCulled: false, renderOrder: 1 }));
    }
    this.built.set(zone, room);
    return room;
  }
}
