import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const TARGETS =
  'button, a[href], input, textarea, select, [role=button], [role=radio], [role=switch], [role=checkbox], [role=slider]';

function smallTargets(page: Page) {
  return page.locator(TARGETS).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { width, height } = element.getBoundingClientRect();
      const name = element.getAttribute('aria-label') ?? element.textContent;
      return width > 0 && Math.min(width, height) < 43.5 ? [`${name}: ${width} x ${height}`] : [];
    }),
  );
}

/** What is on the screen now passes axe in both themes, and every target is at least 44 points. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    // Only the colours differ between the themes. Legacy mode spares a second tab, as the app has no frames.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect(found, `axe in the ${colorScheme} theme`).toEqual([]);
  }
  expect(await smallTargets(page), 'targets under 44 points').toEqual([]);
}
