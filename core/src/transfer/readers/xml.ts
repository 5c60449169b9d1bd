import { Parser } from 'htmlparser2';

import { ImportError } from '../ImportError';
import type { ProgressReporter } from '../progress';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

const CHUNK_LENGTH = 65_536;
/** BoardGameGeek nests under ten levels; the parser's cost grows with the square of the depth. */
const MAX_DEPTH = 100;

/** Returns the top-level elements: several if pages were pasted into one file. */
export async function parseXml(
  text: string,
  reportProgress: ProgressReporter,
): Promise<XmlElement[]> {
  const roots: XmlElement[] = [];
  const openElements: XmlElement[] = [];
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const element: XmlElement = { name, attributes, children: [], text: '' };
        (openElements.at(-1)?.children ?? roots).push(element);
        openElements.push(element);
        if (openElements.length > MAX_DEPTH) {
          throw new ImportError(`This XML is nested more than ${MAX_DEPTH} levels deep.`);
        }
      },
      ontext(content) {
        const element = openElements.at(-1);
        if (element) element.text += content;
      },
      onclosetag() {
        openElements.pop();
      },
      onprocessinginstruction(_name, declaration) {
        if (/!ENTITY/i.test(declaration)) {
          throw new ImportError("This XML has entity definitions, which aren't safe to read.");
        }
      },
    },
    { xmlMode: true },
  );

  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    await reportProgress(start / text.length);
    parser.write(text.slice(start, start + CHUNK_LENGTH));
  }
  // `parser.end()` would close the open elements silently.
  if (openElements.length > 0 || roots.length === 0) {
    throw new ImportError('This XML is cut off before its end. Save it again.');
  }
  return roots;
}

export function listChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text.trim().replace(/\r\n?/g, '\n') ?? '';
}
