import type { LibraryView } from '../library';
import { foldText } from '../rules';

/** `foldText`, with null reading as empty text. */
type FoldText = (text: string | null) => string;

function createCachedFoldText(): FoldText {
  const foldedTexts = new Map<string, string>();
  return (text) => {
    if (text === null) return '';
    let foldedText = foldedTexts.get(text);
    if (foldedText === undefined) {
      foldedText = foldText(text);
      foldedTexts.set(text, foldedText);
    }
    return foldedText;
  };
}

/** Memoized, so that a keystroke in the search field does not normalize every note again. */
export function getCachedFoldText(view: LibraryView): FoldText {
  return view.derive(createCachedFoldText, () => []);
}
