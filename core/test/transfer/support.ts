import type { Library } from '../../src/library';
import {
  commitImport,
  type ImportFile,
  type ImportOptions,
  type NoticeKind,
  type ImportPlan,
  planImport,
  readFiles,
} from '../../src/transfer';
import { openTestLibrary } from '../support';

export * from '../support/importFiles';

type Content = string | Uint8Array;

export const NOW_MS = Date.parse('2024-07-01T00:00:00Z');

export async function ignoreProgress() {}

export function createFile(content: Content, name = 'file'): ImportFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export async function getRefusalReason(content: Content) {
  const { refusedFiles } = await readFiles([createFile(content)], ignoreProgress);
  return refusedFiles[0]?.reason;
}

export async function planFiles(
  library: Library,
  contents: Content[],
  options: ImportOptions = {},
) {
  const input = await readFiles(
    contents.map((content) => createFile(content)),
    ignoreProgress,
  );
  return planImport(library.getView(), { ...input, options, nowMs: NOW_MS }, ignoreProgress);
}

export async function importFiles(library: Library, contents: Content[], options?: ImportOptions) {
  const plan = await planFiles(library, contents, options);
  const receipt = await commitImport(library, plan, {});
  return { library, plan, receipt, view: library.getView() };
}

export async function importIntoEmptyLibrary(...contents: Content[]) {
  const { library } = await openTestLibrary();
  return importFiles(library, contents);
}

export function listNames(records: ReadonlyMap<string, { name: string }>) {
  return [...records.values()].map(({ name }) => name);
}

export function listNoticeSubjects({ notices }: ImportPlan, kind: NoticeKind) {
  return notices.filter((notice) => notice.kind === kind).map(({ subject }) => subject);
}
