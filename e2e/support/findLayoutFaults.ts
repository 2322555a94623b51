/**
 * Lists the visible text that is clipped or broken inside a word, and the controls that are too
 * small or have no accessible name. It runs in the page, so it can use no import.
 */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox], [role=slider]';
  const faults = new Set<string>();

  const isDisplayed = (element: Element) =>
    !element.parentElement.closest('[aria-hidden=true]') &&
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    element.getBoundingClientRect().width > 0;

  function isClipped(element: Element, text: DOMRect): boolean {
    let isScrollableX = false;
    let isScrollableY = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      isScrollableX ||= overflowX === 'auto' || overflowX === 'scroll';
      isScrollableY ||= overflowY === 'auto' || overflowY === 'scroll';
      if (overflowX === 'visible') continue;
      const box = ancestor.getBoundingClientRect();
      const excessX = Math.max(box.left - text.left, text.right - box.right);
      // The glyph box may exceed the line box, so only a hidden third of a line counts.
      const excessY = Math.max(box.top - text.top, text.bottom - box.bottom);
      if (!isScrollableX && excessX > TOLERANCE) return true;
      if (!isScrollableY && excessY > text.height / 3) return true;
    }
    return false;
  }

  /** The browser lets a long word overflow where a phone would break it. */
  function overflowsParent(element: Element): boolean {
    if (getComputedStyle(element).display === 'inline') return false;
    const parent = element.parentElement.getBoundingClientRect();
    return element.getBoundingClientRect().right > parent.right + TOLERANCE;
  }

  function getLineBoxes(node: Node, { 0: text, index }: RegExpMatchArray): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + text.length);
    return [...range.getClientRects()];
  }

  function checkText(node: Node) {
    // A space may hang past the end of a line, so only the other characters are measured.
    const boxes = [...node.textContent.matchAll(/\S+/g)].flatMap(run => getLineBoxes(node, run));
    if (boxes.some(box => isClipped(node.parentElement, box))) {
      faults.add(`clipped: ${node.textContent}`);
    }
    if (overflowsParent(node.parentElement)) faults.add(`overflows: ${node.textContent}`);
    const words = node.textContent.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}]{2,}/gu);
    for (const word of words) {
      const lineTops = new Set(getLineBoxes(node, word).map(box => box.top));
      if (lineTops.size > 1) faults.add(`broken word: ${word[0]}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (isDisplayed(walker.currentNode.parentElement)) checkText(walker.currentNode);
  }

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isDisplayed)) {
    const name = control.getAttribute('aria-label') || control.textContent;
    const { width, height } = control.getBoundingClientRect();
    if (!name) faults.add(`no accessible name: ${control.role ?? control.tagName}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE) {
      faults.add(`small target: ${name} (${Math.round(width)}x${Math.round(height)})`);
    }
  }
  return [...faults];
}
