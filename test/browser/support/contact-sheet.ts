import type { Dialog, Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { layoutFaults } from './layout-faults';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  wide: { width: 1280, height: 800 },
};
const LOCALES = { en: 'en-GB', de: 'de-DE' };

/** The theme changes no layout, so the two take turns. `THOROUGH=1` takes every combination. */
const LOOKS = process.env.THOROUGH
  ? ['en light', 'en dark', 'de light', 'de dark'].flatMap((look) => [`${look} 100`, `${look} 200`])
  : ['en light 100', 'de dark 100', 'en dark 200', 'de light 200'];
const VIEWS = Object.keys(SIZES).flatMap((size) => LOOKS.map((look) => `${size} ${look}`));
/** These are also pictured with all that must be scrolled to. */
const UNROLLED = ['phone en light 100', 'small de light 200'];
const STRIP = { height: 1400, most: 4 };

/** The app follows the system's language while it runs, so a state that was set up in English stays. */
async function show(page: Page, view: string) {
  const [size, language, colorScheme] = view.split(' ');
  await page.setViewportSize(SIZES[size]);
  await page.emulateMedia({ colorScheme: colorScheme as 'light' });
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, LOCALES[language]);
  await page.waitForTimeout(300);
}

/** Makes the window as tall as its content, and pictures it in strips. None if nothing scrolls. */
async function unroll(page: Page) {
  const hidden = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter((it) => getComputedStyle(it).overflowY === 'auto');
    return Math.max(0, ...scrollers.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight));
  });
  if (hidden === 0) return [];
  const { width, height: shown } = page.viewportSize()!;
  const height = Math.min(shown + hidden, STRIP.height * STRIP.most);
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(300);
  const strips: Buffer[] = [];
  for (let y = 0; y < height; y += STRIP.height) {
    strips.push(await page.screenshot({ clip: { x: 0, y, width, height: STRIP.height } }));
  }
  return strips;
}

const figure = (view: string, picture: Buffer) =>
  `<figure style="margin:0">${view}%<br><img style="outline:1px solid red;zoom:${view.startsWith('wide') ? 0.43 : 1}"
    src="data:image/png;base64,${picture.toString('base64')}"></figure>`;
const stack = (direction: string, parts: string[]) =>
  `<div style="display:flex;flex-direction:${direction};gap:8px;width:max-content">${parts.join('')}</div>`;

async function compose(page: Page, html: string, path: string) {
  const sheet = await page.context().newPage();
  await sheet.setContent(`<body style="background:#999">${html}`);
  await sheet.locator('div').first().screenshot({ path });
  await sheet.close();
}

/**
 * Pictures one screen in each size, language and text size on `.cache/screens/NAME.png`, unrolled on `NAME-long.png`,
 * and lists its layout faults in `NAME.txt`.
 * The text size is read at launch, so `path` is loaded once for each, and `arrange` then leads on in English.
 */
export async function contactSheet(page: Page, name: string, path: string, arrange?: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  // A take that is still open would ask before each load.
  const leave = (dialog: Dialog) => dialog.accept();
  page.on('dialog', leave);
  const figures = new Map<string, string>();
  const strips: string[] = [];
  const faults: string[] = [];
  for (const percent of [200, 100]) {
    await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await arrange?.();
    for (const view of VIEWS.filter((view) => view.endsWith(` ${percent}`))) {
      await show(page, view);
      figures.set(view, figure(view, await page.screenshot()));
      faults.push(...(await layoutFaults(page)).map((fault) => `${fault} (${view})\n`));
      if (UNROLLED.includes(view)) strips.push(...(await unroll(page)).map((strip) => figure(view, strip)));
    }
    await show(page, 'phone en light');
  }
  page.off('dialog', leave);
  await session.detach();

  const [small, phone, wide] = Object.keys(SIZES).map((size) => LOOKS.map((look) => figures.get(`${size} ${look}`)!));
  const narrow = stack('column', [stack('row', small), stack('row', phone)]);
  await compose(page, stack('row', [narrow, stack('column', wide)]), `.cache/screens/${name}.png`);
  if (strips.length > 0) await compose(page, stack('row', strips), `.cache/screens/${name}-long.png`);
  writeFileSync(`.cache/screens/${name}.txt`, faults.sort().join(''));
}
