import { getNameKey } from '../../../rules';
import { NEW_ME_NAME } from '../../plan/options';
import { type ProgressReporter, scaleProgress } from '../../progress';
import type { ImportSource, SourcePlay } from '../../source';
import { clearErrors, type Grid, hasErrors } from '../grid';
import { listSampleRows, type SheetMapping } from '../mapping';
import { needsWinnerRule } from '../questions';
import { findCommaNames } from './commaNames';
import { clearErrorCells, listErrorNotices } from './errorCells';
import { readPlays, type SheetPlays } from './readPlays';
import { arrangeSeats, type Seating } from './seats';
import { moveTrailingMinus } from './trailingMinus';

/** Reads the plays of `grid`. A row or cell that cannot be read becomes a notice. */
export async function readSheet(
  grid: Grid,
  chosenMapping: SheetMapping,
  reportProgress: ProgressReporter,
): Promise<ImportSource> {
  // An answer no longer applies once a changed column has made its question unnecessary.
  const winnerRule = needsWinnerRule(grid, chosenMapping) ? chosenMapping.winnerRule : null;
  const mapping = { ...chosenMapping, winnerRule };
  const seating = arrangeSeats(mapping.columns, listSampleRows(grid, mapping));

  // The CSV export has no formulas and no lists of players: its text is what the user typed.
  const { playsByRow, notices } =
    mapping.isOwnExport && !mapping.isWorksheet
      ? await readPlays(grid, mapping, new Set(), reportProgress)
      : await readInterpretedPlays(grid, mapping, seating, reportProgress);
  const plays = [...playsByRow.values()];
  shareGameIds(plays);

  return {
    plays: isNewestFirst(plays) ? plays.reverse() : plays,
    owner: seating.hasAuthor ? { name: NEW_ME_NAME } : undefined,
    isVerbatim: mapping.isOwnExport,
    notices,
  };
}

/**
 * Recognizes formula errors, trailing minus signs and names with a comma. Play ids derive from the
 * literal reading instead, in which every comma separates and an error is blank in a worksheet and
 * text in a CSV: those ids are in users' libraries, and must not depend on what other rows show.
 */
async function readInterpretedPlays(
  grid: Grid,
  mapping: SheetMapping,
  seating: Seating,
  reportProgress: ProgressReporter,
): Promise<SheetPlays> {
  const hasErrorCells = hasErrors(grid);
  const clearedGrid = hasErrorCells ? clearErrorCells(grid, mapping, seating) : grid;
  const cleanGrid = moveTrailingMinus(clearedGrid, mapping);
  const errorNotices = hasErrorCells ? listErrorNotices(grid, mapping) : [];
  const commaNames = await findCommaNames(
    cleanGrid,
    mapping,
    seating,
    scaleProgress(reportProgress, 0, 0.2),
  );
  const { playsByRow, notices } = await readPlays(
    cleanGrid,
    mapping,
    commaNames.keys,
    scaleProgress(reportProgress, 0.2, 0.7),
  );

  if (cleanGrid !== grid || commaNames.keys.size > 0) {
    const literalGrid = mapping.isWorksheet ? grid.map(clearErrors) : grid;
    const literal = await readPlays(
      literalGrid,
      { ...mapping, columns: mapping.literalColumns ?? mapping.columns },
      new Set(),
      scaleProgress(reportProgress, 0.7, 1),
    );
    for (const [rowNumber, play] of playsByRow) {
      play.identity = literal.playsByRow.get(rowNumber);
      if (play.identity) play.sourceIds = play.identity.sourceIds;
    }
  }
  return { playsByRow, notices: [...errorNotices, ...commaNames.notices, ...notices] };
}

/** A sheet may give a game's id on only some of its rows. */
function shareGameIds(plays: SourcePlay[]): void {
  const hasId = ({ game }: SourcePlay): boolean => Boolean(game.id ?? game.sourceIds);
  const gamesByName = new Map(plays.filter(hasId).map(({ game }) => [getNameKey(game.name), game]));
  for (const play of plays) {
    if (!hasId(play)) play.game = gamesByName.get(getNameKey(play.game.name)) ?? play.game;
  }
}

/** The order of the rows decides the order of plays on one day. */
function isNewestFirst(plays: SourcePlay[]): boolean {
  const dates = plays.map(({ playedAt }) => playedAt).filter(Boolean);
  return (dates[0] ?? '') > (dates.at(-1) ?? '');
}
