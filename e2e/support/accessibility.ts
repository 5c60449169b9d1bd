import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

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
  // Legacy mode runs the same rules, without a second page for merging the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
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
