import type { FileChooser, Page } from '@playwright/test';

/** Chooses the library in the open source sheet and picks `files`. */
export async function pickPhotos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  libraryLabel = 'Choose from library',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: libraryLabel }).click();
  await (await fileChooser).setFiles(files);
}
