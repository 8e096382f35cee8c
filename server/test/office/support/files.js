import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';

export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'floornote-office-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function writeTemporaryFile(fileName, content) {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(filePath, content);
  return filePath;
}

/** Starts a sharp pipeline on a plain image with rectangles `{ left, top, width, height, color }`. */
export function createImage({ width, height, background = '#FFFFFF', rectangles = [] }) {
  const overlays = rectangles.map(({ left, top, color = '#000000', ...size }) => ({
    input: { create: { ...size, channels: 3, background: color } },
    left,
    top,
  }));
  return sharp({ create: { width, height, channels: 4, background } }).composite(overlays);
}

/** A JPEG stored as 300 × 200 px with its left half in `color`; upright, that half is on top. */
export function createOrientation6Jpeg(color = '#000000') {
  const rectangles = [{ left: 0, top: 0, width: 150, height: 200, color }];
  return createImage({ width: 300, height: 200, rectangles })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100 })
    .toBuffer();
}

/** Creates a PDF with one page per colour, which fills that page's left half. */
export function createPdf({ pageColors = ['#000000'], size = [400, 100], ...options } = {}) {
  const document = new PDFDocument({ autoFirstPage: false, ...options });
  for (const color of pageColors) {
    document.addPage({ size }).rect(0, 0, size[0] / 2, size[1]);
    document.fill(color);
  }
  document.end();
  return buffer(document);
}

export async function readPixel(imageBytes, left, top) {
  const pixel = sharp(imageBytes).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

export async function readDimensions(imageBytes) {
  const { width, height } = await sharp(imageBytes).metadata();
  return [width, height];
}
