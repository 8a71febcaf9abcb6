import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { findClippedText } from './find-clipped-text';

const MIN_TARGET_SIZE = 44;

/** Rules about web documents and keyboards, which do not apply to the phone. */
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'];

/** Checks roles, labels, states and contrast with axe, the size of every control, and clipped text. */
export async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each check; the app has no frames that need it.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );

  const controls = page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('checkbox'))
    .or(page.getByRole('tab'));
  const smallControls = await controls.evaluateAll(
    (elements, minSize) =>
      elements
        // Every map marker is also a full-size row in a list.
        .filter((element) => !element.closest('.leaflet-container'))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => `target-size: ${element.ariaLabel ?? element.textContent}`),
    MIN_TARGET_SIZE,
  );

  const clippedText = await page.evaluate(findClippedText);

  expect.soft([...problems, ...smallControls, ...clippedText], screenName).toEqual([]);
}
