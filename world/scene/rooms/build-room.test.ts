import { Box3, type BufferGeometry, Ray, Triangle, Vector3 } from 'three';
import { describe, expect, test } from 'vitest';
import { HAIR_STYLES, OUTFITS } from '~/protocol/avatar';
import { VENUES } from '~/protocol/venue/catalog';
import { buildBody } from '~/world/scene/avatars/body';
import { CROWD_TRIANGLES } from '~/world/scene/avatars/crowd';
import { buildHair } from '~/world/scene/avatars/hair';
import { Kit } from '~/world/scene/kit/kit';
import { CAMERA_SPACE } from '~/world/scene/views/follow-camera';
import { loadArt } from '~/world/venues/load-art';
import { buildRoom } from './build-room';
import { furnish } from './furnish';

function trianglesOf(geometry: BufferGeometry) {
  const index = geometry.index!;
  return Array.from({ length: index.count / 3 }, (_, face) =>
    new Triangle().setFromAttributeAndIndices(
      geometry.getAttribute('position'),
      index.getX(face * 3),
      index.getX(face * 3 + 1),
      index.getX(face * 3 + 2),
    ),
  );
}

const rooms = await Promise.all(
  VENUES.map(async ({ id, zones }) => {
    const art = await loadArt(id);
    return zones.map((zone) => ({ art, zone }));
  }),
);

test('a venue with no art is an error that names it', async () => {
  await expect(loadArt('ballroom')).rejects.toThrow('no art for the venue "ballroom"');
});

describe.each(rooms.flat())('$zone.name', ({ art, zone }) => {
  const room = buildRoom(art, zone);

  test('leaves the crowd its share of 100,000 triangles', () => {
    expect(
      Object.values(room).flatMap(trianglesOf).length + zone.screens.length * 2,
    ).toBeLessThanOrEqual(100_000 - CROWD_TRIANGLES);
  });

  test('has a finite place and colour for every vertex', () => {
    for (const layer of Object.values(room)) {
      // The attributes share one array.
      expect(layer.getAttribute('position').array.every(Number.isFinite)).toBe(true);
    }
  });

  test('has nothing where the camera can be', () => {
    const { wallGap, height } = CAMERA_SPACE;
    const [x, z] = [zone.width / 2 - wallGap, zone.depth / 2 - wallGap];
    const top = height + (zone.stage?.height ?? 0);
    const space = new Box3(new Vector3(-x, height, -z), new Vector3(x, top, z)).expandByScalar(0.3);
    expect(trianglesOf(room.solid).filter((face) => space.intersectsTriangle(face))).toEqual([]);
  });

  test('hides no screen from the middle of its trigger area', () => {
    const faces = trianglesOf(room.solid);
    for (const { id, x, y, z, trigger } of zone.screens) {
      const [middle, eye] = [new Vector3(x, y, z), new Vector3(trigger.x, 1.6, trigger.z)];
      const sight = new Ray(eye, middle.clone().sub(eye).normalize());
      const inTheWay = faces.filter(({ a, b, c }) => {
        const hit = sight.intersectTriangle(a, b, c, true, new Vector3());
        return hit !== null && hit.distanceTo(eye) < middle.distanceTo(eye);
      });
      expect(inTheWay, id).toEqual([]);
    }
  });

  test('draws each piece of furniture in the area that people collide with', () => {
    for (const piece of zone.furniture) {
      const kit = new Kit(art.lighting);
      furnish(kit, art, zone, piece);
      const { solid } = kit.finish();
      solid.computeBoundingBox();
      const { min, max } = solid.boundingBox!;
      const errors = [
        min.x - (piece.x - piece.width / 2),
        max.x - (piece.x + piece.width / 2),
        min.z - (piece.z - piece.depth / 2),
        max.z - (piece.z + piece.depth / 2),
      ];
      // Leaves may reach a little past a pot.
      expect(Math.max(...errors.map(Math.abs)), piece.kind).toBeLessThan(0.22);
    }
  });
});

test('a full room and twenty stage guests, all in the costliest look, fit the budget', () => {
  const most = (models: BufferGeometry[]) =>
    Math.max(...models.map((model) => trianglesOf(model).length));
  const body = most(OUTFITS.map((outfit) => buildBody(outfit, 'far')));
  const hair = most(
    HAIR_STYLES.filter((style) => style !== 'bald').map((style) => buildHair(style, 'far')),
  );
  expect(130 * (body + hair + 2)).toBeLessThanOrEqual(CROWD_TRIANGLES);
});
