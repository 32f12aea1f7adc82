import type { Dialog, Page } from '@playwright/test';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  wide: { width: 1280, height: 800 },
};
const LOCALES = { en: 'en-GB', de: 'de-DE' };

/** Each size in both languages and both themes, and with large text. `THOROUGH=1` takes every combination. */
const VIEWS = process.env.THOROUGH
  ? Object.keys(SIZES).flatMap((size) =>
      ['en light', 'en dark', 'de light', 'de dark'].flatMap((look) => [`${size} ${look} 100`, `${size} ${look} 200`]),
    )
  : [
      'small de light 100',
      'small en dark 100',
      'small de dark 200',
      'phone en light 100',
      'phone de dark 100',
      'phone de light 200',
      'wide en light 100',
      'wide de dark 200',
    ];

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

async function compose(page: Page, views: string[], pictures: Map<string, Buffer>, path: string) {
  const figures = views.map(
    (view) =>
      `<figure style="margin:0">${view}%<br><img style="outline:1px solid red;zoom:${view.startsWith('wide') ? 0.8 : 1}"
        src="data:image/png;base64,${pictures.get(view)!.toString('base64')}"></figure>`,
  );
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 2210, height: 600 });
  await sheet.setContent(`<body style="display:flex;flex-wrap:wrap;gap:12px;background:#999">${figures.join('')}`);
  await sheet.screenshot({ path, fullPage: true });
  await sheet.close();
}

/**
 * Pictures one screen in many sizes, languages and themes on `.cache/screens/NAME.png` and `NAME-wide.png`.
 * The text size is read at launch, so `path` is loaded once for each, and `arrange` then leads on in English.
 */
export async function contactSheet(page: Page, name: string, path: string, arrange?: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  // A take that is still open would ask before each load.
  const leave = (dialog: Dialog) => dialog.accept();
  page.on('dialog', leave);
  const pictures = new Map<string, Buffer>();
  for (const percent of [200, 100]) {
    await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await arrange?.();
    for (const view of VIEWS.filter((view) => view.endsWith(` ${percent}`))) {
      await show(page, view);
      pictures.set(view, await page.screenshot());
    }
    await show(page, 'phone en light');
  }
  page.off('dialog', leave);
  await session.detach();
  const wide = VIEWS.filter((view) => view.startsWith('wide'));
  const narrow = VIEWS.filter((view) => !wide.includes(view));
  await compose(page, narrow, pictures, `.cache/screens/${name}.png`);
  await compose(page, wide, pictures, `.cache/screens/${name}-wide.png`);
}
