import { MAX_TEXT_LENGTH } from '../../model';
import { ImportError } from '../ImportError';
import { mapWithProgress, type ProgressReporter, scaleProgress } from '../progress';
import type { ImportSource } from '../source';
import { readBggCollectionXml } from './bggCollection';
import { type BggPlaysPage, readBggPlaysPage } from './bggPlays';
import { findChild, parseXml, type XmlElement } from './xml';

export type BggXmlContent =
  { format: 'bgg-plays'; page: BggPlaysPage } | { format: 'bgg-collection'; source: ImportSource };

export async function readBggXml(
  text: string,
  reportProgress: ProgressReporter,
): Promise<BggXmlContent[]> {
  const roots = await parseXml(text, scaleProgress(reportProgress, 0, 0.8));
  return mapWithProgress(roots, scaleProgress(reportProgress, 0.8, 1), readRoot);
}

async function readRoot(
  root: XmlElement,
  reportProgress: ProgressReporter,
): Promise<BggXmlContent> {
  if (root.name === 'plays') {
    return { format: 'bgg-plays', page: await readBggPlaysPage(root, reportProgress) };
  }
  if (root.name === 'items')
    return { format: 'bgg-collection', source: readBggCollectionXml(root) };

  const reply = findBggReply(root);
  if (reply !== null) {
    throw new ImportError(
      `This is a message from BoardGameGeek, not your data: “${reply}” Save the page again later.`,
    );
  }
  throw new ImportError("This XML isn't BoardGameGeek's plays or collection.");
}

/** The text of an error or a "try again later" reply, or null if `root` is neither. */
function findBggReply(root: XmlElement): string | null {
  const isReply = /^(errors?|message)$/.test(root.name) || root.attributes.class?.includes('error');
  if (!isReply) return null;
  const error = findChild(root, 'error') ?? root;
  const message = error.attributes.message ?? (findChild(error, 'message') ?? error).text;
  return message.trim().slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ');
}
