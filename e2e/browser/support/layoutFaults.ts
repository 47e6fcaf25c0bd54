/** Runs in the page. Names the words that are cut off, split across lines or drawn over other words. */
export function layoutFaults(): string[] {
  const SLACK = 1;
  /** A longer word, such as an email address, may have to be split. */
  const LONGEST_WHOLE_WORD = 13;
  const ICON = /\p{Private_Use}/u;

  const faults = new Set<string>();
  const placed: { word: string; box: DOMRect; layer: Element | null }[] = [];
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);

  /** Whether an ancestor hides part of the box. What can be scrolled into view is not hidden. */
  function isCutOff(element: Element, box: DOMRect, axis: 'x' | 'y') {
    const [start, end] = axis === 'x' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    for (let frame: Element | null = element; frame; frame = frame.parentElement) {
      const overflow = getComputedStyle(frame).getPropertyValue(`overflow-${axis}`);
      if (overflow === 'visible') continue;
      if (overflow === 'auto' || overflow === 'scroll') return false;
      const edge = frame.getBoundingClientRect();
      if (box[start] < edge[start] - SLACK || box[end] > edge[end] + SLACK) return true;
    }
    return false;
  }

  function scrollerOf(element: Element | null): Element | null {
    const scrolls = !element || /auto|scroll/.test(getComputedStyle(element).overflow);
    return scrolls ? element : scrollerOf(element.parentElement);
  }

  function overlaps(a: DOMRect, b: DOMRect) {
    const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return across > SLACK && down > Math.min(a.height, b.height) / 3;
  }

  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const element = text.parentElement as Element;
    const isShown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!isShown || ICON.test(text.data)) continue;
    const layer = scrollerOf(element);
    for (const { 0: word, index } of text.data.matchAll(/[^\s/–-]+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      const isSplit = new Set(boxes.map(({ top }) => top)).size > 1;
      if (isSplit && word.length <= LONGEST_WHOLE_WORD) faults.add(`“${word}” is split`);
      for (const box of boxes) {
        if (isCutOff(element, box, 'x') || isCutOff(element, box, 'y')) faults.add(`“${word}” is cut off`);
        const under = placed.find((other) => other.layer === layer && overlaps(other.box, box));
        if (under) faults.add(`“${word}” covers “${under.word}”`);
        placed.push({ word, box, layer });
      }
    }
  }
  return [...faults];
}
