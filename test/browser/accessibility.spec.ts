import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { startTestServer } from '../support/server';
import { AppDriver } from './support/AppDriver';
import { visitAllScreens } from './support/visitScreens';

const MIN_TARGET_SIZE = 48;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** A switch is exempt, because its whole row is the touch target. */
function listSmallTargets(page: Page) {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .or(page.getByRole('radio'))
    .or(page.getByRole('textbox'));
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.outerHTML),
    MIN_TARGET_SIZE,
  );
}

const VARIANTS = [
  { theme: 'dark', viewport: { width: 390, height: 844 } },
  { theme: 'light', viewport: { width: 320, height: 568 } },
] as const;

for (const options of VARIANTS) {
  test(`every screen is accessible in the ${options.theme} theme at ${options.viewport.width} px`, async ({
    browser,
  }) => {
    test.slow();
    const server = await startTestServer();
    const app = await AppDriver.launch(browser, server.url, undefined, options);
    async function inspectScreen(name: string) {
      expect.soft(await listSeriousViolations(app.page), `axe violations on ${name}`).toEqual([]);
      expect.soft(await listSmallTargets(app.page), `small targets on ${name}`).toEqual([]);
    }
    await visitAllScreens({ app, server, inspectScreen }).finally(() =>
      Promise.all([app.close(), server.stop()]),
    );
  });
}
