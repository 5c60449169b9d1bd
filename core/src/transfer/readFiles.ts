import type { Unit } from '../model';
import { ImportError } from './ImportError';
import { mapWithProgress, type ProgressReporter } from './progress';
import { combineBggPlaysPages } from './readers/bggPlays';
import { type FileContent, type ImportFile, readFile } from './readFile';
import type { ImportSource } from './source';
import type { ImportSheet } from './spreadsheet';

export type FileFormat = FileContent['format'];

export interface RefusedFile {
  name: string;
  reason: string;
}

/** Everything that the chosen files hold. */
export interface ImportInput {
  acceptedFiles: { name: string; format: FileFormat }[];
  refusedFiles: RefusedFile[];
  backupUnits: Unit[];
  sources: ImportSource[];
  sheets: ImportSheet[];
  skippedWorksheetNames: string[];
}

/** A refused file is listed and does not stop the others. */
export async function readFiles(
  files: readonly ImportFile[],
  reportProgress: ProgressReporter,
): Promise<ImportInput> {
  const acceptedFiles: ImportInput['acceptedFiles'] = [];
  const refusedFiles: RefusedFile[] = [];

  const partsByFile = await mapWithProgress(
    files,
    reportProgress,
    async (file, reportFileProgress) => {
      try {
        const fileParts = await readFile(file, reportFileProgress);
        if (fileParts[0]) acceptedFiles.push({ name: file.name, format: fileParts[0].format });
        return fileParts;
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        refusedFiles.push({ name: file.name, reason: error.message });
        return [];
      }
    },
  );

  const parts = partsByFile.flat();
  const pages = parts.flatMap((part) => ('page' in part ? part.page : []));
  const sources = parts.flatMap((part) => ('source' in part ? part.source : []));
  const spreadsheets = parts.filter((part) => part.format === 'spreadsheet');
  return {
    acceptedFiles,
    refusedFiles,
    backupUnits: parts.flatMap((part) => ('units' in part ? part.units : [])),
    sources: [...sources, ...combineBggPlaysPages(pages)],
    sheets: spreadsheets.flatMap(({ sheets }) => sheets),
    skippedWorksheetNames: spreadsheets.flatMap(({ skippedNames }) => skippedNames),
  };
}
