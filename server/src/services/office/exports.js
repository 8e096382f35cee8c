import path from 'node:path';
import { writeOutputAtomically } from '../../reports/writeOutputAtomically.js';
import { createEnumSchema, idSchema, parseInput, timeZoneSchema } from './inputSchemas.js';
import { loadReport } from './loadReport.js';

// Imported on demand: loading pdfkit and exceljs would slow down every other command.
const WRITER_LOADERS = {
  pdf: async () => (await import('../../reports/writePdfReport.js')).writePdfReport,
  xlsx: async () => (await import('../../reports/writeXlsxReport.js')).writeXlsxReport,
  json: async () => (await import('../../reports/writeJsonReport.js')).writeJsonReport,
};

/**
 * @param {{ assignmentId: string, format: string, output: string, timeZone?: string }} input
 * @returns {Promise<{ outputPath: string, missingMediaKeys: string[] }>}
 */
export async function exportAssignment(context, input, { onProgress, signal } = {}) {
  const { assignmentId, format, timeZone } = parseInput(
    {
      assignmentId: idSchema,
      format: createEnumSchema(Object.keys(WRITER_LOADERS)),
      timeZone: timeZoneSchema,
    },
    input,
  );
  const outputPath = path.resolve(input.output);
  const report = await loadReport(context, assignmentId, timeZone);
  const writeReport = await WRITER_LOADERS[format]();
  await writeOutputAtomically(outputPath, async (temporaryPath) => {
    await writeReport(report, temporaryPath, (progress) => {
      signal?.throwIfAborted();
      onProgress?.(progress);
    });
    signal?.throwIfAborted();
  });
  return { outputPath, missingMediaKeys: report.missingMediaKeys };
}
