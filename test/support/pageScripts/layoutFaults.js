// Runs in the page.

const TOLERANCE_PX = 2;
/** An amount or a percentage, with its sign and currency symbol. */
const FIGURE_PATTERN = /[+−]?[A-Z]{0,2}[$£€¥₹]?\d[\d,]*\.\d+%?/g;
const EXCLUDED_SELECTOR = '[aria-hidden="true"], [aria-label="Dev controls"], textarea, option';

function listTextNodes(root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes = [];
  while (walker.nextNode()) nodes.push(walker.currentNode);
  return nodes.filter(
    ({ data, parentElement }) =>
      data.trim() && parentElement.checkVisibility() && !parentElement.closest(EXCLUDED_SELECTOR),
  );
}

/** Returns one rectangle for each line of the match, without the empty space above and below the glyphs. */
function getLineRects(node, { 0: text, index }) {
  const range = new Range();
  range.setStart(node, index);
  range.setEnd(node, index + text.length);
  return [...range.getClientRects()]
    .filter(({ width }) => width > 0)
    .map(({ x, y, width, height }) => new DOMRect(x, y + height / 4, width, height / 2));
}

function intersectRects(first, second) {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const width = Math.min(first.right, second.right) - left;
  const height = Math.min(first.bottom, second.bottom) - top;
  return width > TOLERANCE_PX && height > TOLERANCE_PX
    ? new DOMRect(left, top, width, height)
    : null;
}

/** Returns the visible part of `rect`, and whether a part is hidden that no scroll can reveal. */
function clipRect(rect, textElement) {
  let visibleRect = rect;
  let isClipped = false;
  let canScrollX = false;
  let canScrollY = false;
  for (let element = textElement; element && visibleRect; element = element.parentElement) {
    const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
    if (overflowX === 'visible') continue;
    canScrollX ||= overflowX === 'auto' || textOverflow === 'ellipsis';
    canScrollY ||= overflowY === 'auto' || textOverflow === 'ellipsis';
    const clippedRect = intersectRects(visibleRect, element.getBoundingClientRect());
    const hiddenWidth = visibleRect.width - (clippedRect?.width ?? 0);
    const hiddenHeight = visibleRect.height - (clippedRect?.height ?? 0);
    isClipped ||= clippedRect
      ? (hiddenWidth > TOLERANCE_PX && !canScrollX) || (hiddenHeight > TOLERANCE_PX && !canScrollY)
      : !canScrollX && !canScrollY;
    visibleRect = clippedRect;
  }
  return { visibleRect, isClipped };
}

function findSplitFigures(node) {
  return [...node.data.matchAll(FIGURE_PATTERN)]
    .filter((match) => getLineRects(node, match).length > 1)
    .map(([figure]) => `split across lines: ${figure}`);
}

function findOverlaps(words) {
  // A toast floats above the screen.
  const screenWords = words.filter(({ node }) => !node.parentElement.closest('[role="status"]'));
  return screenWords.flatMap((word, index) =>
    screenWords
      .slice(index + 1)
      .filter((other) => other.node !== word.node)
      .filter((other) => intersectRects(word.visibleRect, other.visibleRect))
      .map((other) => `overlapping: ${word.node.data} / ${other.node.data}`),
  );
}

function findLayoutFaults(insets) {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const nodes = listTextNodes(root);
  const words = nodes.flatMap((node) =>
    [...node.data.matchAll(/\S+/g)]
      .flatMap((match) => getLineRects(node, match))
      .map((rect) => ({ node, ...clipRect(rect, node.parentElement) })),
  );
  const visibleWords = words.filter(({ visibleRect }) => visibleRect);
  const isUnderSystemBar = ({ visibleRect }) =>
    visibleRect.top < insets.top || visibleRect.bottom > innerHeight - insets.bottom;
  const faults = [
    ...nodes.flatMap(findSplitFigures),
    ...words.filter(({ isClipped }) => isClipped).map(({ node }) => `clipped: ${node.data}`),
    ...visibleWords.filter(isUnderSystemBar).map(({ node }) => `under a system bar: ${node.data}`),
    ...findOverlaps(visibleWords),
  ];
  return [...new Set(faults)];
}

module.exports = { findLayoutFaults };
