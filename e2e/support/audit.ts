import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Set it to a folder to keep a picture of each audited screen, with the 3D view drawn. */
export const SCREENSHOTS = process.env.SCREENSHOTS;

const SMALLEST_TARGET = 44;

function layoutFaults(smallest: number) {
  const controls = 'button, input, select, textarea, [role=tab], [role=radio], [role=switch]';
  return [...document.querySelectorAll(controls)].flatMap((control) => {
    const { width, height, left, right } = control.getBoundingClientRect();
    const name = control.getAttribute('aria-label') ?? control.textContent;
    if (width === 0) return [];
    if (Math.round(Math.min(width, height)) < smallest) return [`${name}: too small to tap`];
    return left < 0 || right > innerWidth + 0.5 ? [`${name}: off the screen`] : [];
  });
}

/** Fails on any WCAG finding of axe, on a control too small for a thumb, and on one that sticks out. */
export async function audit(page: Page, name: string) {
  if (SCREENSHOTS) {
    await page.waitForTimeout((await page.locator('iframe').count()) > 0 ? 2500 : 200);
    const dir = await page.locator('html').getAttribute('dir');
    await page.screenshot({
      path: `${SCREENSHOTS}/${dir}-${page.viewportSize()!.width}-${name}.png`,
    });
  }
  await page.evaluate(axe.source);
  const findings = await page.evaluate(async () => {
    const { violations } = await (window as any).axe.run({ iframes: false });
    return violations
      .filter(
        ({ impact, tags }: any) =>
          ['serious', 'critical'].includes(impact) || !tags.includes('best-practice'),
      )
      .flatMap(({ id, nodes }: any) => nodes.map(({ html }: any) => `${id}: ${html}`));
  });
  expect.soft(findings, name).toEqual([]);
  expect.soft(await page.evaluate(layoutFaults, SMALLEST_TARGET), name).toEqual([]);
}
