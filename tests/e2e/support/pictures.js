import { join } from 'node:path';

/** A source directory for publishContent that holds `dusk.png`, `table.png` and so on. */
export const PICTURE_DIRECTORY = join(import.meta.dirname, '../../../assets/illustrations');

/** Resolves to the URL of a visible, decoded picture whose URL contains `urlPart`. */
export async function waitForPicture(page, urlPart) {
  const handle = await page.waitForFunction(
    (part) =>
      [...document.images].find(
        (image) => image.src.includes(part) && image.naturalWidth > 0 && image.offsetWidth > 0,
      )?.src,
    urlPart,
  );
  return handle.jsonValue();
}
