import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { drawImage, type Drawing } from './drawImage';

export interface Image {
  id: string;
  drawing: Drawing;
  color: string;
  ink: string | null;
}

/** What each image was last drawn from. */
const DRAWN = '.drawn.json';

/** Drawing is most of the build's time, so only the images that would differ are drawn again. */
export async function writeImages(folder: string, images: Image[]): Promise<void> {
  const record = path.join(folder, DRAWN);
  const fileOf = (id: string): string => path.join(folder, `${id}.png`);
  const before: Record<string, string> = existsSync(record) ? JSON.parse(await readFile(record, 'utf8')) : {};
  const method = readFileSync(new URL('drawImage.ts', import.meta.url));
  const after = Object.fromEntries(
    images.map((image) => [
      image.id,
      createHash('sha1').update(method).update(JSON.stringify(image)).digest('hex'),
    ]),
  );

  await rm(record, { force: true });
  await Promise.all(Object.keys(before).map((id) => id in after || rm(fileOf(id), { force: true })));
  const stale = images.filter(({ id }) => before[id] !== after[id] || !existsSync(fileOf(id)));
  await Promise.all(
    stale.map(async ({ id, drawing, color, ink }) =>
      writeFile(fileOf(id), await drawImage(drawing, color, ink)),
    ),
  );
  await writeFile(record, JSON.stringify(after));
}
