import { createRequire } from 'node:module';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { InputError } from '../services/office/InputError.js';
import { assertSourceDimensions, MAX_SOURCE_PIXEL_COUNT } from './limits.js';
import { openRaster, toRaster } from './raster.js';

const POINTS_PER_INCH = 72;
const MIN_DPI = 150;
const PREFERRED_DPI = 200;
const MIN_LONGEST_EDGE_PX = 4096;
const TRAILER_SEARCH_BYTE_COUNT = 4096;

const pdfjsDirectory = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

function getRenderScale({ width, height }) {
  const preferredScale = Math.max(
    PREFERRED_DPI / POINTS_PER_INCH,
    MIN_LONGEST_EDGE_PX / Math.max(width, height),
  );
  const fitsLimit = width * height * preferredScale ** 2 < MAX_SOURCE_PIXEL_COUNT * 0.99;
  return fitsLimit ? preferredScale : MIN_DPI / POINTS_PER_INCH;
}

function selectPageNumber(pageCount, pageNumber) {
  if (pageNumber === undefined && pageCount > 1) {
    throw new InputError(`The PDF has ${pageCount} pages. Select one with --page.`);
  }
  if (pageNumber > pageCount) {
    throw new InputError(`--page must be between 1 and ${pageCount}, received ${pageNumber}.`);
  }
  return pageNumber ?? 1;
}

async function renderPage(page) {
  const viewport = page.getViewport({ scale: getRenderScale(page.getViewport({ scale: 1 })) });
  const info = {
    width: Math.max(1, Math.round(viewport.width)),
    height: Math.max(1, Math.round(viewport.height)),
    channels: 4,
  };
  assertSourceDimensions(info);
  const canvas = createCanvas(info.width, info.height);
  await page.render({ canvas, viewport, background: '#FFFFFF' }).promise;
  // data() is a view of the canvas's memory, which is freed when the canvas is resized or collected.
  const raster = await toRaster(openRaster({ data: canvas.data(), info }).removeAlpha());
  canvas.width = 1;
  // pdf.js renders an undecodable content stream as an empty page, without an error.
  if (raster.data.every((channelValue) => channelValue === 255)) {
    throw new InputError(`The PDF is damaged, or page ${page.pageNumber} is blank.`);
  }
  return raster;
}

function toInputError(error) {
  if (error instanceof InputError) return error;
  const message =
    error.name === 'PasswordException'
      ? 'The PDF is encrypted. Save a copy without a password and import that.'
      : `The PDF is damaged: ${error.message}`;
  return new InputError(message, { cause: error });
}

/** Renders one page of a PDF to an opaque raster. pageNumber starts at 1. */
export async function renderPdfPage(bytes, pageNumber) {
  // pdf.js would recover what it can of a truncated file and render an incomplete plan.
  if (!bytes.includes('%%EOF', -TRAILER_SEARCH_BYTE_COUNT)) {
    throw new InputError('The PDF is damaged: the end of the file is missing.');
  }
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${pdfjsDirectory}/cmaps/`,
    iccUrl: `${pdfjsDirectory}/iccs/`,
    standardFontDataUrl: `${pdfjsDirectory}/standard_fonts/`,
    wasmUrl: `${pdfjsDirectory}/wasm/`,
    isEvalSupported: false,
    // pdf.js logs warnings to standard output, which is reserved for the new id.
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    const page = await document.getPage(selectPageNumber(document.numPages, pageNumber));
    return await renderPage(page);
  } catch (error) {
    throw toInputError(error);
  } finally {
    await loadingTask.destroy();
  }
}
