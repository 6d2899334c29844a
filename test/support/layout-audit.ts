/** Runs in the page. Returns a description of each layout defect in the visible text. */
export function findLayoutDefects() {
  const TOLERANCE_PX = 1;
  const MIN_FONT_SIZE_PX = 11;
  const defects = [];
  const words = [];

  const scrollViews = [...document.querySelectorAll('#root *')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  // At offset 0, no row is behind a sticky header.
  for (const scrollView of scrollViews) scrollView.scrollTop = 0;

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility()) continue;
    for (const match of node.data.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      words.push({
        text: match[0],
        element: node.parentElement,
        scrollView: scrollViews.find((element) => element.contains(node)),
        box: range.getBoundingClientRect(),
        lineCount,
      });
    }
  }

  function isOutside(inner, outer) {
    const overflowsPx = [
      outer.left - inner.left,
      inner.right - outer.right,
      outer.top - inner.top,
      inner.bottom - outer.bottom,
    ];
    return Math.max(...overflowsPx) > TOLERANCE_PX;
  }

  function hasOverlap(a, b) {
    const widthPx = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const heightPx = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    // A text box includes the font's ascent and descent, which adjacent lines may share.
    return widthPx > TOLERANCE_PX && heightPx > 0.15 * Math.max(a.height, b.height);
  }

  const screenBox = { left: 0, right: innerWidth, top: -Infinity, bottom: Infinity };
  words.forEach(({ text, element, scrollView, box, lineCount }, index) => {
    const drawingBox = element.closest('[role=img]')?.getBoundingClientRect();
    if (lineCount > 1) defects.push(`"${text}" is split across lines`);
    if (isOutside(box, screenBox)) defects.push(`"${text}" is off screen`);
    if (drawingBox && isOutside(box, drawingBox)) defects.push(`"${text}" is outside its drawing`);
    if (parseFloat(getComputedStyle(element).fontSize) < MIN_FONT_SIZE_PX) {
      defects.push(`"${text}" is smaller than ${MIN_FONT_SIZE_PX} px`);
    }
    for (const other of words.slice(0, index)) {
      if (other.scrollView !== scrollView) continue;
      if (hasOverlap(box, other.box)) defects.push(`"${text}" overlaps "${other.text}"`);
    }
  });
  return defects;
}
