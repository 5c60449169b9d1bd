import { StorageWriteError } from '@tracker/core/library';
import type { UnitTable } from '@tracker/core/model';
import { type FileFormat, ImportError, type ImportPlan } from '@tracker/core/transfer';

import { WRITE_FAILED_MESSAGE } from '../../../state/useCommand';
import { formatCount } from '../../../ui/format';

export const FORMAT_LABELS: Record<FileFormat, string> = {
  backup: 'Backup',
  'bg-stats': 'BG Stats',
  'bgg-plays': 'BoardGameGeek plays',
  'bgg-collection': 'BoardGameGeek collection',
  spreadsheet: 'Spreadsheet',
};

export const COUNTED_TABLES: { table: UnitTable; title: string; noun: string }[] = [
  { table: 'plays', title: 'Plays', noun: 'play' },
  { table: 'games', title: 'Games', noun: 'game' },
  { table: 'expansions', title: 'Expansions', noun: 'expansion' },
  { table: 'players', title: 'Players', noun: 'player' },
];

/** "Imported 596 plays, 148 games and 35 players." */
export function describeImport(plan: ImportPlan): string {
  const added = formatCounts(plan, 'added') || 'nothing new';
  const updated = formatCounts(plan, 'updated');
  return updated ? `Imported ${added}. Updated ${updated}.` : `Imported ${added}.`;
}

function formatCounts({ counts }: ImportPlan, change: 'added' | 'updated'): string {
  const parts = COUNTED_TABLES.filter(({ table }) => counts[table][change] > 0).map(
    ({ table, noun }) => formatCount(counts[table][change], noun),
  );
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function describeImportError(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  if (error instanceof StorageWriteError) return WRITE_FAILED_MESSAGE;
  return `Couldn't import, and nothing was changed. ${String(error)}`;
}
