import { randomBytes } from 'node:crypto';
import { truncate } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPlanImages } from '../../src/floorPlans/createPlanImages.js';
import {
  BLACK,
  createImage,
  createOrientation6Jpeg,
  createPdf,
  readDimensions,
  readPixel,
  WHITE,
  writeTemporaryFile,
} from './support/files.js';

async function convert(content, pageNumber) {
  return createPlanImages(await writeTemporaryFile('plan', await content), pageNumber);
}

const createPng = (options) => createImage(options).png().toBuffer();

describe('an image', () => {
  it('keeps its size and has no tiles up to 4096 px', async () => {
    const plan = await convert(createPng({ width: 4096, height: 300 }));
    expect(plan).toMatchObject({ widthPx: 4096, heightPx: 300, tiles: null });
  });

  it('gets a thumbnail with a longest edge of 480 px', async () => {
    const { thumbnail } = await convert(createPng({ width: 1200, height: 800 }));
    expect(await readDimensions(thumbnail.bytes)).toEqual([480, 320]);
  });

  it('has its transparency flattened onto white', async () => {
    const { image } = await convert(createPng({ width: 80, height: 60, background: '#00000000' }));
    expect(await readPixel(image.bytes, 5, 5)).toEqual(WHITE);
  });

  it('is turned upright by its EXIF orientation', async () => {
    const { image } = await convert(createOrientation6Jpeg());
    expect(await readDimensions(image.bytes)).toEqual([200, 300]);
    expect(await readPixel(image.bytes, 190, 10)).toEqual(BLACK);
  });

  it.each(['b-w', 'grey16', 'rgb16', 'cmyk'])('is converted from %s to RGB', async (space) => {
    const source = sharp(await createPng({ width: 80, height: 60 })).toColourspace(space);
    const { image } = await convert(source.toFormat(space === 'cmyk' ? 'jpeg' : 'png').toBuffer());
    expect(await readPixel(image.bytes, 5, 5)).toEqual(WHITE);
  });

  it('is stored as JPEG when it is photographic', async () => {
    const raw = { width: 200, height: 200, channels: 3 };
    const noise = sharp(randomBytes(200 * 200 * 3), { raw });
    const { image } = await convert(noise.png().toBuffer());
    expect(image.extension).toBe('jpg');
  });
});

describe('a 9672 × 7616 px sheet', () => {
  const hairline = { left: 6000, top: 3000, width: 1, height: 40 };
  const block = { left: 7234, top: 1884, width: 40, height: 40 };
  let conversion;
  const convertSheet = () =>
    (conversion ??= convert(
      createPng({ width: 9672, height: 7616, rectangles: [hairline, block] }),
    ));

  it('is covered by a grid of 1024 px tiles with smaller edge tiles', async () => {
    const { layout, images } = (await convertSheet()).tiles;
    expect(layout).toMatchObject({ widthPx: 9672, heightPx: 7616, columnCount: 10, rowCount: 8 });
    expect(await readDimensions(images[79].bytes)).toEqual([456, 448]);
  });

  it('keeps a 1 px line sharp and in position in its tile', async () => {
    const { bytes } = (await convertSheet()).tiles.images[2 * 10 + 5];
    const pixels = [879, 880, 881].map((left) => readPixel(bytes, left, 960));
    expect(await Promise.all(pixels)).toEqual([WHITE, BLACK, WHITE]);
  });

  it('keeps a feature at its normalised position in the reduced image', async () => {
    const { image, widthPx, heightPx } = await convertSheet();
    const [left, top] = [widthPx * 0.75, heightPx * 0.25].map(Math.round);
    expect(await readPixel(image.bytes, left, top)).toEqual(BLACK);
  });

  it('yields no image that decodes to more than 70 MB', async () => {
    const { image, thumbnail, tiles } = await convertSheet();
    const images = [image, thumbnail, ...tiles.images];
    const dimensions = await Promise.all(images.map(({ bytes }) => readDimensions(bytes)));
    expect(Math.max(...dimensions.map(([width, height]) => width * height * 4))).toBeLessThan(70e6);
  });
});

describe('a PDF', () => {
  it('is tiled at 200 dpi when the sheet is large', async () => {
    const { tiles } = await convert(createPdf({ size: [40 * 72, 5 * 72] }));
    expect(tiles.layout).toMatchObject({ widthPx: 8000, heightPx: 1000 });
  });

  it('is rendered at 4096 px when the sheet is small', async () => {
    expect(await convert(createPdf())).toMatchObject({ widthPx: 4096, tiles: null });
  });

  it('is rendered on white', async () => {
    const { image } = await convert(createPdf());
    expect(await readPixel(image.bytes, 4000, 10)).toEqual(WHITE);
  });

  it('yields the selected page', async () => {
    const { image } = await convert(createPdf({ pageColors: ['#FF0000', '#0000FF'] }), 2);
    expect(await readPixel(image.bytes, 10, 10)).toEqual([0, 0, 255]);
  });
});

describe('refusal', () => {
  const createTwoPagePdf = () => createPdf({ pageColors: ['#000000', '#000000'] });
  const takeFirstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

  it('asks for --page when a PDF has several pages', async () => {
    await expect(convert(createTwoPagePdf())).rejects.toThrow('2 pages. Select one with --page');
  });

  it('gives the page range when --page is past the end', async () => {
    await expect(convert(createTwoPagePdf(), 3)).rejects.toThrow('between 1 and 2, received 3');
  });

  it('says that a PDF is encrypted', async () => {
    await expect(convert(createPdf({ userPassword: 'secret' }))).rejects.toThrow('is encrypted');
  });

  it('says that a truncated PDF is damaged', async () => {
    await expect(convert(takeFirstHalf(await createPdf()))).rejects.toThrow('PDF is damaged');
  });

  it('says that a PDF with a corrupt content stream is damaged', async () => {
    const bytes = await createPdf();
    const streamOffset = bytes.indexOf('stream\n') + 'stream\n'.length;
    bytes.fill(0xff, streamOffset, streamOffset + 16);
    await expect(convert(bytes)).rejects.toThrow('PDF is damaged');
  });

  it('says that a truncated image is damaged', async () => {
    const bytes = takeFirstHalf(await createPng({ width: 2000, height: 2000 }));
    await expect(convert(bytes)).rejects.toThrow('image is damaged');
  });

  it('names an unsupported format', async () => {
    const bytes = createImage({ width: 8, height: 8 }).webp().toBuffer();
    await expect(convert(bytes)).rejects.toThrow("PNG, JPEG or PDF; the file's content is WEBP");
  });

  it('says that a file is empty', async () => {
    await expect(convert('')).rejects.toThrow('is empty');
  });

  it('names the limit for a file over 100 MB', async () => {
    const filePath = await writeTemporaryFile('plan.png', '');
    await truncate(filePath, 101 * 2 ** 20);
    await expect(createPlanImages(filePath)).rejects.toThrow('101 MB; the limit is 100 MB');
  });

  it('names the limit for an image over 250 megapixels', async () => {
    const bytes = await createImage({ width: 8, height: 8 }).jpeg().toBuffer();
    const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 5);
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 7);
    await expect(convert(bytes)).rejects.toThrow('400 megapixels); the limit is 250');
  });

  it('names the limit for a PDF page over 250 megapixels at 150 dpi', async () => {
    const bytes = createPdf({ size: [14_400, 14_400] });
    await expect(convert(bytes)).rejects.toThrow('the limit is 250 megapixels');
  });
});
