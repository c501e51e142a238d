import type { Kit, Vec } from '~/world/scene/kit/kit';
import { COLOR, SIDES, spread } from '~/world/scene/kit/palette';
import {
  arc,
  box,
  cushion,
  type Flat,
  lathe,
  lying,
  rectangle,
  rod,
  shape,
} from '~/world/scene/kit/shapes';
import type { Model } from '~/world/scene/rooms/venue-art';
import { flowers } from './greenery';
import { tableLamp } from './lights';
import { officeChair, stool } from './seating';

export const cup = (kit: Kit, place: Vec): void =>
  lathe(kit, COLOR.ivory, place, 5, [
    [0.035, 0],
    [0.05, 0.09],
    [0, 0.07],
  ]);

function roundTable(kit: Kit, radius: number, height: number): void {
  lathe(kit, COLOR.brass, [0, 0, 0], 8, [
    [radius * 0.65, 0.02],
    [0.035, 0.1],
    [0.035, height - 0.05],
  ]);
  lathe(kit, COLOR.ivory, [0, height - 0.05, 0], 18, [
    [radius, 0],
    [radius, 0.05],
    [0, 0.05],
  ]);
}

export const highTable: Model = (kit, width) => {
  roundTable(kit, width / 2, 1.02);
  tableLamp(kit, [0, 1.02, 0]);
  cup(kit, [0.22, 1.02, 0.12]);
};

export const coffeeTable: Model = (kit, width) => {
  roundTable(kit, width / 2, 0.42);
  flowers(kit, [-0.1, 0.42, -0.1]);
  kit.at([0.2, 0.42, 0.18], 0.5, () => box(kit, COLOR.plum, [0, 0, 0], [0.3, 0.04, 0.22]));
  cup(kit, [-0.25, 0.42, 0.25]);
};

function laptop(kit: Kit): void {
  box(kit, COLOR.sand, [0, 0, 0], [0.36, 0.015, 0.24]);
  const lid = (): void => {
    box(kit, COLOR.sand, [0, 0, 0], [0.36, 0.24, 0.012]);
    kit.glowing(() => shape(kit, COLOR.teal, [0, 0.02, 0.008], rectangle(0.32, 0.2)));
  };
  kit.at([0, 0, -0.12], 0, lid, -0.25);
}

export const conferenceTable: Model = (kit, width, depth) => {
  cushion(kit, COLOR.ivory, [0, 0.68, 0], [width, 0.07, depth - 0.9]);
  for (const side of SIDES) {
    box(kit, COLOR.walnut, [side * (width / 2 - 0.6), 0, 0], [0.12, 0.68, depth - 1.2]);
    spread(4, width - 0.4).forEach((x, seat) => {
      kit.at([x, 0, side * (0.3 - depth / 2)], side > 0 ? 0 : Math.PI, () => {
        officeChair(kit, side > 0 ? COLOR.teal : COLOR.coral);
        if ((seat + side) % 3 === 0) cup(kit, [0.15, 0.75, 0.4]);
        else if (seat % 2) kit.at([0, 0.75, 0.4], Math.PI, () => laptop(kit));
      });
    });
  }
  flowers(kit, [0, 0.75, 0]);
};

export const lectern: Model = (kit, width, depth) => {
  box(kit, COLOR.walnut, [0, 0, 0], [width, 0.08, depth]);
  box(kit, COLOR.plum, [0, 0.08, 0], [width - 0.16, 1, depth - 0.14]);
  for (const x of spread(5, width - 0.24))
    shape(kit, COLOR.brass, [x, 0.16, depth / 2 - 0.06], rectangle(0.03, 0.8 - Math.abs(x) * 1.4));
  kit.at([0, 1.08, 0], 0, () => box(kit, COLOR.walnut, [0, 0, 0], [width, 0.06, depth]), -0.2);
  kit.at([0.15, 1.15, 0.12], 0, () => rod(kit, COLOR.night, [0, 0, 0], 0.012, 0.32), -0.6);
};

/** The counter at the back of its footprint, and stools at the front. */
export const bar: Model = (kit, width, depth) => {
  const z = 0.4 - depth / 2;
  box(kit, COLOR.aubergine, [0, 0, z], [width - 0.1, 1.02, 0.62]);
  for (const x of spread(Math.round(width / 0.16), width - 0.1))
    shape(kit, COLOR.teal, [x, 0.12, z + 0.32], rectangle(0.13, 0.82));
  kit.glowing(() => shape(kit, COLOR.warmth, [0, 0.94, z + 0.33], rectangle(width - 0.1, 0.05)));
  cushion(kit, COLOR.ivory, [0, 1.02, z], [width, 0.08, 0.8]);
  for (const x of spread(6, width)) stool(kit, x, depth / 2 - 0.25);
  for (const x of spread(3, width)) {
    tableLamp(kit, [x, 1.1, z]);
    cup(kit, [x + 0.55, 1.1, z + 0.15]);
  }
};

export const piano: Model = (kit, width, depth) => {
  const [half, front, back] = [width / 2, depth / 2 - 0.85, -depth / 2];
  const lacquer = COLOR.ivory;
  const tail = arc(0.45, 5, 0.3, Math.PI).map(([u, v]): Flat => [u - half + 0.45, v - back - 0.45]);
  const outline: Flat[] = [
    [-half, -front],
    [half, -front],
    [half, 0.1 - front + 0.3],
    [0.25, 0.4],
    ...tail,
  ];
  outline.forEach(([x, y], index) => {
    const [lastX, lastY] = outline.at(index - 1) ?? [x, y];
    kit.polygon(lacquer, [
      [lastX, 0.62, -lastY],
      [x, 0.62, -y],
      [x, 0.95, -y],
      [lastX, 0.95, -lastY],
    ]);
  });
  lying(kit, [0, 0.94, 0], () => shape(kit, COLOR.brass, [0, 0, 0], outline));
  const lid = outline.map(([x, y]): Vec => [
    (x + half) * 0.85 - half,
    0.96 + (x + half) * 0.53,
    -y,
  ]);
  kit.polygon(COLOR.cream, lid);
  kit.polygon(lacquer, [...lid.slice(0, 1), ...lid.slice(1).reverse()]);
  rod(kit, lacquer, [0.45, 0.95, front - 0.3], 0.015, 0.76);
  box(kit, lacquer, [0, 0.62, front + 0.12], [width, 0.1, 0.26]);
  box(kit, COLOR.ivory, [0, 0.72, front + 0.12], [width - 0.14, 0.02, 0.22]);
  lying(kit, [0, 0.745, front + 0.15], () => {
    spread(21, width - 0.2).forEach(
      (x, key) =>
        [2, 6].includes(key % 7) || shape(kit, COLOR.night, [x, 0, 0], rectangle(0.035, 0.14)),
    );
  });
  for (const [x, z] of [
    [half - 0.1, front],
    [0.1 - half, front],
    [0.45 - half, back + 0.3],
  ] as const)
    rod(kit, lacquer, [x, 0, z], 0.06, 0.62);
  cushion(kit, COLOR.velvet, [0, 0.36, depth / 2 - 0.2], [0.9, 0.12, 0.38]);
  for (const side of SIDES) box(kit, lacquer, [side * 0.38, 0, depth / 2 - 0.2], [0.05, 0.36, 0.3]);
};
