export interface LayoutLimits {
  fontScale: number;
  /** The browser ignores `maxFontSizeMultiplier`, which the tab bar sets. */
  maxTabFontScale: number;
}

/**
 * Lists text that is clipped, leaves its box or breaks inside a word at `fontScale`.
 * Runs in the page, so it refers to nothing outside itself. Scaling, measuring and restoring are
 * synchronous, so the app never reacts to the scaled layout.
 */
export function findLayoutProblems({ fontScale, maxTabFontScale }: LayoutLimits): string[] {
  const TOLERANCE_PX = 2;
  // Ordinary spaces, hyphens and slashes are valid line breaks; U+00A0 is not.
  const UNBREAKABLE_WORD = /[^ \n\u00AD/–—-]{2,}/g;
  // Enlarged, a drug name this long is wider than its column; it wraps and loses no letter.
  const LONG_NAME = /\p{L}{15,}/u;

  const isPresented = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const getTextNodes = (element: Element) =>
    [...element.childNodes].filter((node) => node instanceof Text && node.data.trim() !== '');

  function getRange(node: Node, start = 0, end = node.textContent?.length ?? 0): Range {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function scaleFonts(elements: HTMLElement[]): () => void {
    const originals = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, cssText: element.style.cssText, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of originals) {
      const isTabLabel = element.closest('[role="tab"]') !== null;
      const scale = isTabLabel ? Math.min(fontScale, maxTabFontScale) : fontScale;
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
    return () => {
      for (const { element, cssText } of originals) element.style.cssText = cssText;
    };
  }

  function hasBrokenWord(node: Node): boolean {
    return [...(node.textContent ?? '').matchAll(UNBREAKABLE_WORD)].some((word) => {
      if (fontScale > 1 && LONG_NAME.test(word[0])) return false;
      const rects = getRange(node, word.index, word.index + word[0].length).getClientRects();
      return new Set([...rects].map((rect) => rect.top)).size > 1;
    });
  }

  /** Text must stay inside every ancestor up to the one that scrolls sideways. */
  function isOverflowingHorizontally(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, display, transform } = getComputedStyle(parent);
      const isSwiped = transform !== 'none' && new DOMMatrix(transform).m41 !== 0;
      if (overflowX === 'auto' || isSwiped) return false;
      const box = parent.getBoundingClientRect();
      const isBoundary = display !== 'contents' && parent.matches('[role], body');
      if (!isBoundary && overflowX !== 'hidden') continue;
      if (left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX) return true;
    }
    return false;
  }

  /** Text must stay inside every clipping ancestor up to the one that scrolls. */
  function isClippedVertically(element: Element): boolean {
    const { top, bottom } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowY } = getComputedStyle(parent);
      // An inline height is one that the app measured, and would measure again for larger text.
      if (overflowY === 'auto' || parent.style.height.endsWith('px')) return false;
      if (overflowY !== 'hidden') continue;
      const box = parent.getBoundingClientRect();
      if (top < box.top - TOLERANCE_PX || bottom > box.bottom + TOLERANCE_PX) return true;
    }
    return false;
  }

  function getTextProblem(element: HTMLElement): string | null {
    const { textOverflow, overflowY } = getComputedStyle(element);
    const isTruncated =
      (textOverflow === 'ellipsis' || overflowY !== 'visible') &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + TOLERANCE_PX);
    // A preview in a list row may end in an ellipsis; a title or tab label may not.
    if (isTruncated && element.closest('[role="heading"], [role="tab"]')) return 'truncated';
    if (getTextNodes(element).some(hasBrokenWord)) return 'broken inside a word';
    if (isOverflowingHorizontally(element)) return 'overflowing horizontally';
    return isClippedVertically(element) ? 'clipped vertically' : null;
  }

  /** A placeholder has no box of its own, so it is measured on a canvas. */
  function isPlaceholderClipped(input: HTMLInputElement): boolean {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    context.font = `${fontSize} ${fontFamily}`;
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(input.placeholder).width > contentWidth + TOLERANCE_PX;
  }

  const texts = [...document.body.querySelectorAll<HTMLElement>(':not(svg *, textarea)')].filter(
    (element) => getTextNodes(element).length > 0 && isPresented(element),
  );
  const inputs = [...document.querySelectorAll('input')].filter(isPresented);
  const restoreFonts = scaleFonts([...texts, ...inputs]);
  const problems = [
    ...texts.flatMap((element) => {
      const problem = getTextProblem(element);
      return problem ? [`"${element.textContent}" is ${problem}`] : [];
    }),
    ...inputs
      .filter((input) => input.value === '' && isPlaceholderClipped(input))
      .map((input) => `Placeholder "${input.placeholder}" is clipped`),
  ];
  restoreFonts();
  return problems.map((problem) => `${problem} at font scale ${fontScale}`);
}
