/**
 * Runs in the page, and lists what is wrong with the layout of its top layer. A text that holds
 * one of `typed`, the words that users entered, may end in an ellipsis; the app's own may not.
 */
export function layoutFaults(typed) {
  const TOUCH = 44;
  const SLACK = 1.5;
  const ACROSS = ['overflowX', 'left', 'right'];
  const DOWN = ['overflowY', 'top', 'bottom'];
  const faults = new Set();
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');
  const shown = (selector) => [...layer.querySelectorAll(selector)].filter(isShown);
  const isOurs = (text) => !typed.some((words) => text.includes(words));

  function rectsOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()];
  }

  /** Along an axis, only the boxes up to the first one that scrolls can cut anything off. */
  function isCutOff(rect, box, [overflow, start, end]) {
    if (!box) return false;
    const style = getComputedStyle(box);
    if (['auto', 'scroll'].includes(style[overflow])) return false;
    const edges = box.getBoundingClientRect();
    const sticksOut = rect[start] < edges[start] - SLACK || rect[end] > edges[end] + SLACK;
    if (sticksOut && style[overflow] !== 'visible') return true;
    return isCutOff(rect, box.parentElement, [overflow, start, end]);
  }

  function checkText(node) {
    const box = node.parentElement;
    const text = box.textContent;
    if (!isOurs(text)) {
      const { left, right } = box.getBoundingClientRect();
      const runsOff = isCutOff({ left, right }, box.parentElement, ACROSS);
      if (runsOff) faults.add(`runs off the page: ${text}`);
      return;
    }
    for (const rect of rectsOf(node)) {
      // A font's box may be a little taller than its line, so a line is judged by its middle.
      const middle = rect.y + rect.height / 2;
      const isClipped =
        isCutOff(rect, box, ACROSS) || isCutOff({ top: middle, bottom: middle }, box, DOWN);
      if (isClipped) faults.add(`clipped: ${text}`);
    }
    // The spaces inside a sum do not break, so a sum counts as one word.
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d\u00a0\u202f,]+/gu)) {
      const lines = new Set(rectsOf(node, index, index + word.length).map(({ y }) => y));
      if (lines.size > 1) faults.add(`broken across lines: ${word}`);
    }
  }

  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  function checkInput(input) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const text = input.value || input.placeholder;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    pen.font = `${fontSize} ${fontFamily}`;
    const isClipped = input.value
      ? input.scrollWidth > input.clientWidth + SLACK
      : pen.measureText(text).width > room + SLACK;
    if (isClipped && isOurs(text)) faults.add(`clipped in a field: ${text}`);
  }

  const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    if (isShown(texts.currentNode.parentElement)) checkText(texts.currentNode);
  }
  shown('input').forEach(checkInput);

  for (const target of shown('button, a, [role=button], [role=tab], [role=radio]')) {
    const { width, height } = target.getBoundingClientRect();
    const name = target.ariaLabel ?? target.textContent;
    if (Math.min(width, height) < TOUCH - SLACK) faults.add(`too small to tap: ${name}`);
  }
  for (const tab of shown('[role=tab][aria-selected=true]')) {
    const { left, right } = tab.getBoundingClientRect();
    if (left < 0 || right > innerWidth + SLACK) faults.add(`out of sight: ${tab.textContent}`);
  }
  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) faults.add('the page scrolls sideways');
  return [...faults];
}
