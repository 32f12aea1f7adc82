import type { Page } from '@playwright/test';

function inspect() {
  const faults = new Set<string>();
  const front = [...document.querySelectorAll('[role=dialog]')].pop() ?? document.body;
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  const isCut = (box: Element) => box.scrollWidth > box.clientWidth + 1 || box.scrollHeight > box.clientHeight + 4;
  const scrollsSideways = (element: Element | null): boolean =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const holder = node.parentElement!;
    // The list in its pane would repeat its faults beside every screen.
    if (!holder.checkVisibility() || holder.closest('style, [role=navigation], [data-testid=waveform]')) continue;
    const excerpt = holder.textContent!.slice(0, 40);
    const shortens = getComputedStyle(holder).textOverflow === 'ellipsis';
    if (shortens && isCut(holder)) faults.add(`shortened: ${excerpt}`);

    for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,}/gu)) {
      const range = new Range();
      range.setStart(node, index + 1);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (new Set(lines.map(({ top }) => top)).size > 1) faults.add(`broken: ${word}`);
      const beyond = lines.some(({ left, right }) => left < 0 || right > innerWidth);
      if (beyond && !shortens && !scrollsSideways(holder)) faults.add(`outside the window: ${excerpt}`);
    }
  }
  return [...faults];
}

/** Words that are cut short, broken without a hyphen or outside the window, also where they are scrolled away. */
export const layoutFaults = (page: Page) => page.evaluate(inspect);
