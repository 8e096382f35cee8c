import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { onTestFinished } from 'vitest';
import { exportAssignment } from '../../../src/services/office/exports.js';
import { createTemporaryDirectory } from './files.js';

const RENDER_SCALE = 3;
const COLOR_TOLERANCE = 12;

/** Returns the path of the export. */
export async function exportToTemporaryPath({ context, assignmentId }, format, timeZone = 'UTC') {
  const output = path.join(await createTemporaryDirectory(), 'report');
  await exportAssignment(context, { assignmentId, format, output, timeZone });
  return output;
}

/** The bounding box, in points, of the pixels that have `color`. */
function findColorBounds({ data, width }, color) {
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let offset = 0; offset < data.length; offset += 4) {
    const isMatch = channels.every(
      (value, index) => Math.abs(data[offset + index] - value) <= COLOR_TOLERANCE,
    );
    if (!isMatch) continue;
    const [x, y] = [(offset / 4) % width, Math.floor(offset / 4 / width)];
    bounds.left = Math.min(bounds.left, x / RENDER_SCALE);
    bounds.top = Math.min(bounds.top, y / RENDER_SCALE);
    bounds.right = Math.max(bounds.right, (x + 1) / RENDER_SCALE);
    if ((y + 1) / RENDER_SCALE > bounds.bottom) bounds.bottomX = (x + 0.5) / RENDER_SCALE;
    bounds.bottom = (y + 1) / RENDER_SCALE;
  }
  return { ...bounds, width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
}

/** Exports a PDF and reads it back with pdf.js. */
export async function exportPdf(office, timeZone) {
  const bytes = await readFile(await exportToTemporaryPath(office, 'pdf', timeZone));
  const loadingTask = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  onTestFinished(() => loadingTask.destroy());
  const document = await loadingTask.promise;

  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    const text = items.map(({ str }) => str).join(' ');
    pageTexts.push(text.replace(/\s+/g, ' '));
  }

  /** Resolves to a function that finds a colour's bounds; bottomX is the x of its lowest pixel. */
  async function renderPage(pageNumber) {
    const page = await document.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvas, viewport }).promise;
    const image = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return (color) => findColorBounds(image, color);
  }

  return { pageTexts, text: pageTexts.join('\n'), renderPage };
}
