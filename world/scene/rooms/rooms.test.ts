import { Box3, type Mesh, Scene, type ShaderMaterial, Texture, Vector3 } from 'three';
import { expect, test, vi } from 'vitest';
import { PLAYHOUSE } from '~/protocol/venue/playhouse';
import { art } from '~/world/venues/playhouse/art';
import { Rooms } from './rooms';

// Node has no canvas to draw a title on.
vi.mock('./title-card', () => ({
  TitleCard: class {
    texture = new Texture();
    show = vi.fn();
  },
}));

test('each screen stands where its slot says, with a picture of its own', () => {
  const [hall] = PLAYHOUSE.zones;
  const side = { ...hall.screens[0]!, id: 'side', x: -10, z: 3, yaw: Math.PI / 2, width: 2 };
  const rooms = new Rooms(PLAYHOUSE, {
    ...art,
    panorama: { ...art.panorama, draw: () => new Texture() },
  });
  const scene = new Scene();
  rooms.show(scene, { ...hall, screens: [...hall.screens, side] }, 'Title');

  const screens = scene.getObjectsByProperty('type', 'Mesh').slice(3) as Mesh<
    any,
    ShaderMaterial
  >[];
  const pictures = screens.map(({ material }) => material.uniforms.picture!.value);
  expect(new Set(pictures).size).toBe(2);
  const { min, max } = new Box3().setFromObject(screens[1]!);
  expect(min.distanceTo(new Vector3(-10, side.y - side.height / 2, 2))).toBeCloseTo(0);
  expect(max.distanceTo(new Vector3(-10, side.y + side.height / 2, 4))).toBeCloseTo(0);
});
