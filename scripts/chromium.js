import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/**
 * @param {string[]} names
 * @returns {string | undefined} The first of these programs that is on PATH.
 */
export function findProgram(names) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** @returns {string | undefined} Undefined means that Playwright's own Chromium is used. */
export function findChromium() {
  return findProgram(['chromium', 'chromium-browser', 'google-chrome']);
}
