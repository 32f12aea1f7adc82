import { contracts as allContracts } from '@/core/ports/contracts';
import { openAdapters } from './support/adapters';
import { test } from './support/fixtures';

test("the browser's adapters keep every contract", async ({ page }) => {
  await openAdapters(page);
  for (const [port, contract] of Object.entries(allContracts)) {
    for (const name of Object.keys(contract)) {
      await test.step(`${port} ${name}`, () =>
        page.evaluate(([port, name]) => contracts[port][name](ports), [port, name]));
    }
  }
});
