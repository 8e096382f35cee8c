import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Joined onto an observation for the PDF and the spreadsheet; not part of the data model.
function toObservationRecord({ levelLabel, authorName, photos, ...observation }) {
  return observation;
}

function createJsonDocument(report) {
  const { organisation, assignment, users, templates, floorPlans, observations } = report;
  return {
    exportedAt: report.exportedAt,
    isComplete: assignment.status === 'completed',
    missingMediaKeys: report.missingMediaKeys,
    organisation,
    assignment,
    users,
    templates,
    floorPlans,
    observations: observations.map(toObservationRecord),
    photos: observations.flatMap(({ photos }) => photos),
  };
}

/** Writes assignment.json and, beside it, each media file with its key as the relative path. */
export async function writeJsonReport(report, outputDirectory, onProgress) {
  await mkdir(outputDirectory);
  const json = `${JSON.stringify(createJsonDocument(report), null, 2)}\n`;
  await writeFile(path.join(outputDirectory, 'assignment.json'), json);

  const mediaEntries = [...report.mediaPaths];
  for (const [index, [mediaKey, sourcePath]] of mediaEntries.entries()) {
    const destinationPath = path.join(outputDirectory, mediaKey);
    await mkdir(path.dirname(destinationPath), { recursive: true });
    await copyFile(sourcePath, destinationPath);
    onProgress({ stage: 'Files', completedCount: index + 1, totalCount: mediaEntries.length });
  }
}
