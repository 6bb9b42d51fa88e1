import { MAX_FONT_SCALE } from '../../../src/theme/tokens';

/** Runs in the page. Returns each text that is truncated, split within a word, or wider than its control. */
function listClippedTexts() {
  const getTextRects = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };
  const isTruncated = element =>
    element.scrollWidth > element.clientWidth ||
    (getComputedStyle(element).webkitLineClamp !== 'none' &&
      element.scrollHeight > 1.2 * element.clientHeight);
  const hasSplitWord = element =>
    [...element.childNodes].some(node =>
      [...(node.nodeValue ?? '').matchAll(/\w+/g)].some(
        ({ 0: word, index }) =>
          getTextRects(node, index, index + word.length).length > 1,
      ),
    );
  const isWiderThanControl = element =>
    element.offsetWidth > element.closest('[role]')?.offsetWidth;

  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter(element => /\w/.test(element.textContent))
    .filter(element => element.checkVisibility())
    .filter(
      element =>
        isTruncated(element) ||
        hasSplitWord(element) ||
        isWiderThanControl(element),
    )
    .map(element => element.textContent);
}

/** Returns the texts that are clipped at the default text size or at the largest. */
export async function findClippedTexts(page) {
  const setFontScale = fontScale =>
    page.evaluate(scale => window.setFontScale(scale), fontScale);
  const defaultSizeTexts = await page.evaluate(listClippedTexts);
  await setFontScale(MAX_FONT_SCALE);
  const largeSizeTexts = await page.evaluate(listClippedTexts);
  await setFontScale(1);
  return [...new Set([...defaultSizeTexts, ...largeSizeTexts])];
}

/** Returns the labels of the open tool panel's controls whose centre is below its lower edge. */
export function findScrolledOutControls(page) {
  return page
    .locator('[role="tabpanel"] [aria-label]:visible')
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { y, height } = control.getBoundingClientRect();
          const panel = control.closest('[role="tabpanel"]');
          return y + height / 2 > panel.getBoundingClientRect().bottom;
        })
        .map(control => control.ariaLabel),
    );
}
