import axe from 'axe-core';
import {
  EDITED_DESIGN_NAME,
  LONG_DESIGN_NAME,
} from '../../dev/automation/tour/samples';
import { runTour, SECTION_NAMES } from '../../dev/automation/tour/tour';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  findClippedTexts,
  findScrolledOutControls,
} from './support/textLayout';

const TARGET_SELECTOR = [
  ...['button', 'radio', 'slider', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
  'input:not([readonly])',
  'textarea',
].join();

/** They repeat the layer list's drag handle, below a layer's settings. */
const SCROLLED_OUT_LABELS = ['Move up', 'Move down'];

test.use({ viewport: { width: 320, height: 568 } });

/** Contrast is measured on the final colours, so no fade may be under way. */
function waitForFades(page) {
  return page.evaluate(async () => {
    const readOpacities = async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      return [...document.querySelectorAll('[style*="opacity"]')]
        .map(element => getComputedStyle(element).opacity)
        .join();
    };
    let previousOpacities;
    let opacities = await readOpacities();
    while (opacities !== previousOpacities) {
      previousOpacities = opacities;
      opacities = await readOpacities();
    }
  });
}

function findSeriousViolations(page, axeOptions) {
  return page.evaluate(async options => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      ...options,
    });
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
      );
  }, axeOptions);
}

function findSmallTargets(page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (targets, minSize) =>
      targets
        .filter(target => target.checkVisibility())
        .filter(
          target => Math.min(target.offsetWidth, target.offsetHeight) < minSize,
        )
        .map(
          target =>
            `${target.ariaLabel}: ${target.offsetWidth}x${target.offsetHeight}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

/** Only a design's name may be truncated. */
async function findHiddenContent(page) {
  const hasDesignName = text =>
    text.includes(EDITED_DESIGN_NAME) || text.includes(LONG_DESIGN_NAME);
  const labels = await findScrolledOutControls(page);
  const texts = await findClippedTexts(page);
  return {
    scrolledOutLabels: labels.filter(
      label => !SCROLLED_OUT_LABELS.includes(label),
    ),
    clippedTexts: texts.filter(text => !hasDesignName(text)),
  };
}

function createStopAuditor(page) {
  let colorScheme = 'light';
  return async stopName => {
    await waitForFades(page);
    expect.soft(await findSmallTargets(page), stopName).toEqual([]);
    expect
      .soft(
        await findSeriousViolations(page, {}),
        `${stopName}, ${colorScheme}`,
      )
      .toEqual([]);

    // Only colours differ between the schemes. The next stop starts in this one.
    colorScheme = colorScheme === 'light' ? 'dark' : 'light';
    await page.emulateMedia({ colorScheme });
    await waitForFades(page);
    expect
      .soft(
        await findSeriousViolations(page, { runOnly: 'color-contrast' }),
        `${stopName}, ${colorScheme}`,
      )
      .toEqual([]);

    expect
      .soft(await findHiddenContent(page), stopName)
      .toEqual({ scrolledOutLabels: [], clippedTexts: [] });
  };
}

for (const sectionName of SECTION_NAMES) {
  test(`every ${sectionName} state passes axe in light and dark, has 44 pt targets, and fits a small phone`, async ({
    page,
  }) => {
    await openApp(page);
    await page.addScriptTag({ content: axe.source });
    await runTour(page, createStopAuditor(page), [sectionName]);
  });
}
