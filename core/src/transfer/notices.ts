import { MAX_DURATION_MINUTES, MAX_PARTICIPANTS } from '../model';
import { MAX_QUANTITY } from './limits';

/** What the preview says about each kind of adjustment or omission, in the order shown. */
export const NOTICE_TITLES = {
  'missing-pages': 'BoardGameGeek has more plays: save the other pages and import them too',
  'many-owners': 'These plays were logged by many different people, not by one user',
  'unreadable-row': "Left out: couldn't be read",
  'too-many-cells': 'Left out: rows with more cells than the header',
  'other-header': 'Left out: rows under a second, different header. Import them as their own sheet',
  'summary-row': 'Left out: rows of totals',
  'missing-game': 'Left out: no game is named',
  'unknown-winner': "Winners who aren't among the play's players weren't marked",
  'unreadable-cell': "Cells that couldn't be read were left blank",
  'formula-error': 'Cells with a formula error have no value to import',
  'ambiguous-comma':
    "Read as two players. If it is one name, set its column to “One player's name” or “List of players, surname first”, or remove its comma in the file",
  undated: 'Left out: no usable date',
  'quantity-limit': `Left out: a quantity over the limit of ${MAX_QUANTITY}`,
  'participant-limit': `Left out: more than the limit of ${MAX_PARTICIPANTS} players`,
  'no-status': 'Left out: collection entries with no status and no plays',
  'skipped-worksheet': 'Left out: sheets that hold no plays',
  'left-behind': 'Left behind: this app has no place for them',
  'shared-date': 'Rows with a blank date took the date above them',
  'comma-name':
    'Names with a comma were read as one player each. For two, set the column to “List of players”',
  'score-in-notes': "Scores that aren't usable numbers were moved to the play's notes",
  'duration-in-notes': `Durations over ${MAX_DURATION_MINUTES} minutes were moved to the play's notes`,
  'price-in-notes': "Prices that can't be added up with the rest were moved to the game's notes",
  shortened: 'Text that was too long was shortened',
  'numbered-name': 'Different players with the same name were numbered',
  'expansion-as-game': 'Expansions with no base game, or played on their own, became games',
  quantity: 'Entries with a quantity became that many plays',
  'no-players': 'Plays with no players were given to you, with the result not counted',
  'no-winner': "Plays with no winner count as plays, but their result isn't counted",
  'mixed-coop': 'Cooperative plays that only some players won became No score',
  'zero-scores': 'Scores were left blank where everyone had 0',
  guests: 'Anonymous, unnamed and repeated players became guests',
} as const;

export type NoticeKind = keyof typeof NOTICE_TITLES;

export interface ImportNotice {
  kind: NoticeKind;
  /** Identifies the item to the user, as in `Row 12, Ada: "n/a"`. */
  subject: string;
}

export interface NoticeGroup {
  title: string;
  subjects: string[];
}

export function groupNotices(notices: readonly ImportNotice[]): NoticeGroup[] {
  return Object.entries(NOTICE_TITLES)
    .map(([kind, title]) => ({
      title,
      subjects: notices.filter((notice) => notice.kind === kind).map(({ subject }) => subject),
    }))
    .filter(({ subjects }) => subjects.length > 0);
}
