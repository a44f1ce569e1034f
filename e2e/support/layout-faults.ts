/**
 * Runs in the page. Lists text that sticks out of its box or the window or breaks inside a word, and controls
 * that are smaller than 44 points.
 */
export function layoutFaults() {
  const faults = new Set<string>();
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"], svg');

  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  function piecesOf(text, start, end) {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()].filter(({ width }) => width > 1);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const element = text.parentElement;
    if (!isShown(element)) continue;
    const { display, textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (display === 'inline' || textOverflow === 'ellipsis' || webkitLineClamp !== 'none') continue;

    const box = element.parentElement.getBoundingClientRect();
    const limit = scrollsSideways(element) ? box.right : Math.min(box.right, innerWidth);
    const sticksOut = ({ left, right }) => left < box.left - 2 || right > limit + 2;
    // Word by word, since the space at the end of a line may hang outside.
    for (const { 0: word, index } of text.data.matchAll(/\d+:\d\d|[\p{L}\d]+…?/gu)) {
      const pieces = piecesOf(text, index, index + word.length);
      const lines = new Set(pieces.map(({ top }) => top));
      if (box.width > 0 && pieces.some(sticksOut)) faults.add(`sticks out: ${text.data}`);
      if (lines.size > 1 && /^([a-z]{2,12}…?|[\d:]{2,6})$/i.test(word))
        faults.add(`broken word: ${word}`);
    }
  }

  for (const control of document.querySelectorAll('button, input, textarea, [tabindex="0"]')) {
    const { width, height } = control.getBoundingClientRect();
    if (height === 0 || !isShown(control)) continue;
    // A slim control's first child is its reach.
    const reach = control.firstElementChild?.getBoundingClientRect().height ?? 0;
    if (Math.round(Math.min(width, Math.max(height, reach))) < 44)
      faults.add(`small target: ${control.ariaLabel ?? control.textContent}`);
  }
  return [...faults];
}
