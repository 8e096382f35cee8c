import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromBuffer } from 'file-type';
import { InputError } from '../services/office/InputError.js';
import { decodeImage } from './decodeImage.js';
import { assertSourceByteCount } from './limits.js';

/** Decodes a PNG, JPEG or PDF, identified by its content, to a full-resolution raster. */
export async function readPlanSource(filePath, pageNumber) {
  assertSourceByteCount((await stat(filePath)).size);
  const bytes = await readFile(filePath);
  const extension = (await fileTypeFromBuffer(bytes))?.ext;

  // A PDF saved by Illustrator is identified as "ai".
  if (extension === 'pdf' || extension === 'ai') {
    // Imported on demand: pdf.js is slow to load and images do not need it.
    const { renderPdfPage } = await import('./renderPdfPage.js');
    return renderPdfPage(bytes, pageNumber);
  }
  if (extension !== 'png' && extension !== 'jpg') {
    const actualType = extension ? `is ${extension.toUpperCase()}` : 'is empty or unrecognised';
    throw new InputError(
      `A floor plan must be PNG, JPEG or PDF; the file's content ${actualType}.`,
    );
  }
  if (pageNumber > 1) {
    throw new InputError(`--page ${pageNumber} applies to a PDF, but the file is an image.`);
  }
  return decodeImage(bytes);
}
