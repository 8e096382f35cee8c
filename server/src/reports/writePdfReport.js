import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { pMapIterable } from 'p-map';
import PDFDocument from 'pdfkit';
import { drawContents, drawContentsPageNumbers } from './pdf/contents.js';
import { drawFooters } from './pdf/footers.js';
import { readPhoto, readPlanRaster } from './pdf/images.js';
import { drawObservation } from './pdf/observationBlock.js';
import { PageFlow } from './pdf/PageFlow.js';
import { createPlanCrops } from './pdf/planCrops.js';
import { drawPlanPage } from './pdf/planPage.js';
import { drawSummary } from './pdf/summary.js';
import { FONT_PATHS } from './pdf/theme.js';

// How many observations have their photos decoded ahead of the one being drawn.
const PREFETCH_COUNT = 3;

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
async function drawPlans(flow, report, onProgress) {
  const { floorPlans, mediaPaths } = report;
  const crops = new Map();
  for (const [index, floorPlan] of floorPlans.entries()) {
    const observations = report.observations.filter((o) => o.floorPlanId === floorPlan.id);
    const overview = await readPlanRaster(mediaPaths.get(floorPlan.imageKey));
    await drawPlanPage(flow, { floorPlan, overview, observations });
    if (overview) {
      const entries = await createPlanCrops({ floorPlan, overview, observations, mediaPaths });
      for (const [observationId, crop] of entries) crops.set(observationId, crop);
    }
    onProgress({ stage: 'Floor plans', completedCount: index + 1, totalCount: floorPlans.length });
  }
  return crops;
}

/** Draws every observation, and returns the page numbers by observation id. */
async function drawObservations(flow, report, crops, onProgress) {
  const { observations, mediaPaths } = report;
  const readPhotoEntry = async (photo) => ({
    photo,
    image: await readPhoto(mediaPaths.get(photo.mediaKey)),
  });
  const readBlock = async (observation) => ({
    observation,
    crop: crops.get(observation.id),
    photos: await Promise.all(observation.photos.map(readPhotoEntry)),
  });
  const pageNumbers = new Map();
  if (observations.length > 0) flow.addPage();
  for await (const block of pMapIterable(observations, readBlock, {
    concurrency: PREFETCH_COUNT,
  })) {
    pageNumbers.set(block.observation.id, drawObservation(flow, block, report));
    crops.delete(block.observation.id);
    const totalCount = observations.length;
    onProgress({ stage: 'Observations', completedCount: pageNumbers.size, totalCount });
  }
  return pageNumbers;
}

async function drawReport(document, report, onProgress) {
  const flow = new PageFlow(document);
  drawSummary(flow, report);
  const pageNumberCells = drawContents(flow, report.observations);
  const crops = await drawPlans(flow, report, onProgress);
  const pageNumbers = await drawObservations(flow, report, crops, onProgress);
  drawContentsPageNumbers(document, pageNumberCells, pageNumbers);
  drawFooters(document, report.assignment);
  document.end();
}

/** Streams the report to outputPath. Images are written as they are drawn, not held in memory. */
export async function writePdfReport(report, outputPath, onProgress) {
  const document = createDocument(report);
  drawReport(document, report, onProgress).catch((error) => document.destroy(error));
  await pipeline(document, createWriteStream(outputPath));
}
