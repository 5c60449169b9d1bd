/** What the preview says about each kind of adjustment or omission, in the order shown. */
export const NOTICE_TITLES = {
  'unreadable-row': "Left out: couldn't be read",
  'missing-game': 'Left out: no game is named',
  'unreadable-cell': "Cells that couldn't be read were left blank",
} as const;

export type NoticeKind = keyof typeof NOTICE_TITLES;

export interface ImportNotice {
  kind: NoticeKind;
  /** Identifies the item to the user, as in `Row 12, Ada: "n/a"`. */
  subject: string;
}
