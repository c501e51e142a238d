export type Rgb = readonly [red: number, green: number, blue: number];

/** Every shader here works on display values, so a colour in the code is the colour on screen. */
export function rgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

export const shade = ([red, green, blue]: Rgb, factor: number): Rgb => [
  red * factor,
  green * factor,
  blue * factor,
];

export const blend = (from: Rgb, to: Rgb, share: number): Rgb => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
  from[2] + (to[2] - from[2]) * share,
];

export const glslColor = (hex: string): string =>
  `vec3(${rgb(hex)
    .map((channel) => channel.toFixed(3))
    .join()})`;
