/** Runs in the page. Returns a description of each layout or accessibility fault on the visible screen. */
export function findLayoutProblems(): string[] {
  const MIN_TOUCH_SIZE = 48;
  const TOLERANCE = 1.5;
  const problems = new Set<string>();

  const isExposed = (element: Element): boolean =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const getName = (element: Element): string =>
    (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 60);

  const isClipped = (element: Element): boolean => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    let isInsideVerticalScroller = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (overflowY === 'auto' || overflowY === 'scroll') isInsideVerticalScroller = true;
      if (overflowX !== 'hidden') continue;
      const box = ancestor.getBoundingClientRect();
      if (text.left < box.left - TOLERANCE || text.right > box.right + TOLERANCE) return true;
      if (!isInsideVerticalScroller && (text.top < box.top - 3 || text.bottom > box.bottom + 3)) return true;
    }
    return false;
  };

  // At 200% text a longer word is wider than a small phone's column, so it has to split.
  const maxUnsplitLength = (window.fontScale ?? 1) > 1 ? 11 : 24;

  const findSplitWords = (element: Element): string[] =>
    [...element.childNodes].flatMap((node) => {
      const words = node instanceof Text ? [...node.data.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}\d_]+/gu)] : [];
      return words
        .filter(({ 0: word, index }) => {
          const range = document.createRange();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return word.length <= maxUnsplitLength && range.getClientRects().length > 1;
        })
        .map(([word]) => word);
    });

  if (document.documentElement.scrollWidth > window.innerWidth) problems.add('Horizontal overflow');

  for (const element of document.querySelectorAll('[dir="auto"]:not(input, textarea)')) {
    if (!isExposed(element) || element.textContent === '') continue;
    if (/\[missing |%\{/.test(element.textContent)) problems.add(`Missing translation: ${getName(element)}`);
    // A link has no spaces to wrap at.
    const splitWords = element.textContent.includes('://') ? [] : findSplitWords(element);
    for (const word of splitWords) problems.add(`Word split across lines: ${word}`);
    if (isClipped(element)) problems.add(`Clipped text: ${getName(element)}`);
  }

  for (const element of document.querySelectorAll(
    '[role="button"], [role="link"], [role="tab"], [role="radio"], [role="switch"], input, textarea',
  )) {
    if (!isExposed(element)) continue;
    const { width, height } = element.getBoundingClientRect();
    if (getName(element).trim() === '') problems.add(`Control without a label: ${element.outerHTML.slice(0, 120)}`);
    if (/\[missing |%\{/.test(getName(element))) problems.add(`Missing translation: ${getName(element)}`);
    if (Math.min(width, height) < MIN_TOUCH_SIZE - TOLERANCE)
      problems.add(`Target under ${MIN_TOUCH_SIZE} pt: ${getName(element)}`);
  }
  return [...problems];
}
