/** Unique enough to recognise a retry. It guards nothing, and Hermes has no `crypto`. */
export const randomId = (): string =>
  [Date.now(), Math.random() * 2 ** 52, Math.random() * 2 ** 52]
    .map((part) => Math.floor(part).toString(36))
    .join('-');
