import type { Page } from '@playwright/test';
import type { AppUser } from '@test/browser/AppUser';
import { expect, test } from '@test/browser/fixtures';

import { categories, formSummaries } from '@/templates/catalogue';

const typedValues = (page: Page) =>
  page
    .getByRole('textbox')
    .evaluateAll((inputs: HTMLInputElement[]) => inputs.map((input) => [input.ariaLabel, input.value]));

/** With the first row of each table open, as a written table no longer is. */
async function showFields(user: AppUser) {
  await user.unfoldAll();
  const firstRows = user.row('[^,]+ 1').and(user.page.locator('[aria-expanded]'));
  while ((await firstRows.count()) > 0) await firstRows.first().click();
  await user.unfoldAll();
}

for (const category of categories) {
  test(`every ${category.name} form opens in the editor, saves, reopens and previews`, async ({
    user,
    page,
  }) => {
    test.setTimeout(240_000);
    for (const { name, id } of formSummaries.filter(({ categoryId }) => categoryId === category.id)) {
      await user.start(name);
      await user.fill({ '문서 제목': id });
      await showFields(user);
      const firstText = page.locator('textarea:not([inputmode])').filter({ visible: true }).nth(1);
      await firstText.fill('시험값');
      const typed = await typedValues(page);
      const names = typed.map(([label]) => label);
      expect(names, `${id} names each field differently`).toEqual([...new Set(names)]);

      await user.showDocuments();
      await user.openDocument(id);
      await user.field('문서 제목').waitFor();
      await showFields(user);
      await expect.poll(() => typedValues(page), id).toEqual(typed);
      await user.preview();
      await expect(user.paper(), id).toContainText(/시\s*험\s*값/);
      await user.showDocuments();
    }
  });
}
