import type { Page } from '@playwright/test';

/** Chromium on Linux has no share sheet. This one downloads what it is given, named by its type. */
export function fakeShareSheet(page: Page) {
  return page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) =>
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(file),
        download: `shared ${file.type.replace('/', ' ')} ${file.name}`,
      }).click();
  });
}
