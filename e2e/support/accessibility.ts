import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const MIN_TARGET_SIZE = 44;
/** `role="none"` excludes the invisible ends of a dialog's focus trap. */
const CONTROL_SELECTOR =
  'button, input, textarea, [tabindex="0"]:not([role="none"], [role="presentation"])';

/** Asserts 44-point controls, and no axe violation in either color scheme. */
export async function expectAccessible(page: Page, description: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await waitForRender(page);
    expect.soft(await listAxeViolations(page), `${description}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await listSmallControls(page), `${description}, small controls`).toEqual([]);
}

/** The browser reports a media change in the next frame, and React renders it before going idle. */
function waitForRender(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve));
  });
}

async function listAxeViolations(page: Page) {
  // Injecting axe takes longer than running it, so it is injected once for each page load.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest('[inert]'))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
      MIN_TARGET_SIZE,
    );
}
