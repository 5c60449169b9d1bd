/** What the preview says about each kind of adjustment or omission, in the order shown. */
export const NOTICE_TITLES = {
  'unreadable-row': "Left out: couldn't be read",
  'too-many-cells': 'Left out: rows with more cells than the header',
  'summary-row': 'Left out: rows of totals',
  'missing-game': 'Left out: no game is named',
  'unknown-winner': "Winners who aren't among the play's players weren't marked",
  'unreadable-cell': "Cells that couldn't be read were left blank",
} as const;

export type NoticeKind = keyof typeof NOTICE_TITLES;

export interface ImportNotice {
  kind: NoticeKind;
  /** Identifies the item to the user, as in `Row 12, Ada: "n/a"`. */
  subject: string;
}
