import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import pMap, { pMapIterable } from 'p-map';
import PDFDocument from 'pdfkit';
import { FONT_PATHS } from '../fontPaths.js';
import { drawContents, drawContentsPageNumbers } from './pdf/contents.js';
import { drawFooters } from './pdf/footers.js';
import { readPhoto, readPlanRaster } from './pdf/images.js';
import { drawObservation } from './pdf/observationBlock.js';
import { PageFlow } from './pdf/PageFlow.js';
import { writePlanCrops } from './pdf/planCrops.js';
import { drawPlanPage } from './pdf/planPage.js';
import { drawSummary } from './pdf/summary.js';

// Observations whose photos are decoded ahead of drawing. Each concurrent one adds about 25 MB.
const PREFETCH_OPTIONS = { concurrency: 2, backpressure: 4 };
// File writes share a thread pool with sharp, so each must carry a lot to keep up.
const WRITE_BUFFER_BYTE_COUNT = 4 * 2 ** 20;

function createDocument({ assignment, organisation }) {
  const document = new PDFDocument({
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    lang: 'en-GB',
    info: {
      Title: `Inspection report: ${assignment.siteName}`,
      Author: organisation.name,
      Creator: 'Floornote',
    },
  });
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) document.registerFont(name, fontPath);
  return document;
}

/** Draws a page per plan, and returns the crops by observation id. */
async function drawPlans(flow, report, { cropDirectory, finishStep }) {
  const { floorPlans, mediaPaths } = report;
  const totalCount = report.observations.filter(({ floorPlanId }) => floorPlanId).length;
  const crops = new Map();
  for (const floorPlan of floorPlans) {
    const observations = report.observations.filter(
      ({ floorPlanId }) => floorPlanId === floorPlan.id,
    );
    const overview = await readPlanRaster(mediaPaths.get(floorPlan.imageKey));
    await drawPlanPage(flow, { floorPlan, overview, observations });
    if (!overview) continue;
    const plan = { floorPlan, overview, observations, mediaPaths, cropDirectory };
    for await (const [observationId, crop] of writePlanCrops(plan)) {
      crops.set(observationId, crop);
      await finishStep({ stage: 'Plan crops', completedCount: crops.size, totalCount });
    }
  }
  return crops;
}

/** Draws every observation, and returns the page numbers by observation id. */
async function drawObservations(flow, report, { crops, finishStep }) {
  const { observations, mediaPaths } = report;
  const readPhotoEntry = async (photo) => ({
    photo,
    image: await readPhoto(mediaPaths.get(photo.mediaKey)),
  });
  const readBlock = async (observation) => ({
    observation,
    crop: crops.get(observation.id),
    photos: await pMap(observation.photos, readPhotoEntry, { concurrency: 1 }),
  });
  const pageNumbers = new Map();
  if (observations.length > 0) flow.addPage();
  for await (const block of pMapIterable(observations, readBlock, PREFETCH_OPTIONS)) {
    pageNumbers.set(block.observation.id, drawObservation(flow, block, report));
    const totalCount = observations.length;
    await finishStep({ stage: 'Observations', completedCount: pageNumbers.size, totalCount });
  }
  return pageNumbers;
}

async function drawReport(document, report, { cropDirectory, finishStep }) {
  const flow = new PageFlow(document);
  drawSummary(flow, report);
  const pageNumberCells = drawContents(flow, report.observations);
  const crops = await drawPlans(flow, report, { cropDirectory, finishStep });
  const pageNumbers = await drawObservations(flow, report, { crops, finishStep });
  drawContentsPageNumbers(document, pageNumberCells, pageNumbers);
  drawFooters(document, report.assignment);
  document.end();
}

/** Streams the report to outputPath. Images are written as they are drawn, not held in memory. */
export async function writePdfReport(report, outputPath, onProgress) {
  const cropDirectory = await mkdtemp(path.join(tmpdir(), 'floornote-crops-'));
  const document = createDocument(report);
  const output = createWriteStream(outputPath, { highWaterMark: WRITE_BUFFER_BYTE_COUNT });

  // pdfkit ignores backpressure and write errors, so drawing checks for both between steps.
  async function finishStep(progress) {
    onProgress(progress);
    if (output.errored) throw output.errored;
    if (output.writableNeedDrain) await once(output, 'drain');
  }

  const drawing = drawReport(document, report, { cropDirectory, finishStep }).catch((error) =>
    document.destroy(error),
  );
  try {
    await pipeline(document, output);
  } finally {
    await drawing;
    await rm(cropDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}
