import type { Unit } from '../model';
import { ImportError } from './ImportError';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from './limits';
import type { ProgressReporter } from './progress';
import { readBackup } from './readers/backup';
import { readBggCollectionGrid } from './readers/bggCollection';
import { type BggXmlContent, readBggXml } from './readers/bggXml';
import { isBgStatsDocument, readBgStats } from './readers/bgStats';
import type { ImportSource } from './source';
import { guessSheetMapping, parseDelimitedText, readWorkbook, type Workbook } from './spreadsheet';

/** A global in browsers and Node; Expo installs it on Hermes. */
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode: (bytes: Uint8Array, options: { stream: boolean }) => string };

export interface ImportFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export type FileContent =
  | { format: 'backup'; units: Unit[] }
  | { format: 'bg-stats' | 'bgg-collection'; source: ImportSource }
  | BggXmlContent
  | ({ format: 'spreadsheet' } & Workbook);

const SIGNATURE_LENGTH = 12;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** PNG, JPEG, GIF, WebP and HEIC. */
const IMAGE_SIGNATURE = /^(\x89PNG|\xff\xd8\xff|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp)/;
/** Text copied from a browser's XML view starts with the browser's own sentence. */
const XML_START_PATTERN = /^\s*(This XML file[^<]*)?</;
const HTML_START_PATTERN = /^\s*<(!doctype )?html/i;
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{["\d\]])/;

/** Tells the format from the content. A file can hold several parts, such as worksheets. */
export async function readFile(
  file: ImportFile,
  reportProgress: ProgressReporter,
): Promise<FileContent[]> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new ImportError(`This file is over the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new ImportError("This file couldn't be opened. Choose it again.", { cause });
  });
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (IMAGE_SIGNATURE.test(signature)) {
    throw new ImportError('This is a picture, not a file of plays or games.');
  }
  if (signature.startsWith(ZIP_SIGNATURE)) {
    return [{ format: 'spreadsheet', ...(await readWorkbook(bytes)) }];
  }

  const text = decodeText(bytes);
  if (!/\S/.test(text)) throw new ImportError('This file is empty.');
  if (JSON_START_PATTERN.test(text)) return [await readJson(text, reportProgress)];
  if (HTML_START_PATTERN.test(text)) {
    throw new ImportError("This is a web page, not BoardGameGeek's plays or collection XML.");
  }
  if (XML_START_PATTERN.test(text)) return readBggXml(text, reportProgress);
  return [readDelimitedText(file.name, text)];
}

function readDelimitedText(name: string, text: string): FileContent {
  const grid = parseDelimitedText(text);
  const source = readBggCollectionGrid(grid);
  if (source) return { format: 'bgg-collection', source };
  return {
    format: 'spreadsheet',
    sheets: [{ name, grid, mapping: guessSheetMapping(grid) }],
    skippedNames: [],
  };
}

function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` drops a character that is cut in half, so a cut-off file is reported as such.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new ImportError(
      "This file isn't UTF-8 text. Save a spreadsheet as .xlsx or as CSV UTF-8.",
      { cause },
    );
  }
}

async function readJson(text: string, reportProgress: ProgressReporter): Promise<FileContent> {
  const document = parseJson(text);
  if ('format' in document) {
    return { format: 'backup', units: await readBackup(document, reportProgress) };
  }
  if (isBgStatsDocument(document)) {
    return { format: 'bg-stats', source: await readBgStats(document, reportProgress) };
  }
  throw new ImportError('This JSON is neither a backup from this app nor a BG Stats export.');
}

/** `text` starts with a bracket, so the result is an object or an array. */
function parseJson(text: string): Record<string, unknown> {
  try {
    return JSON.parse(text) as Record<string, unknown>;
  } catch (cause) {
    throw new ImportError("This file is cut off or damaged: it isn't valid JSON.", { cause });
  }
}
