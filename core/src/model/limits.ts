export const MAX_GAME_NAME_LENGTH = 100;
export const MAX_PLAYER_NAME_LENGTH = 50;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_TEXT_LENGTH = 200;

export const MIN_DURATION_MINUTES = 1;
export const MAX_DURATION_MINUTES = 1440;
export const MAX_PARTICIPANTS = 100;
export const MAX_PLAY_EXPANSIONS = 200;
export const MAX_SCORE_SHEET_ROWS = 200;
export const MAX_SOURCE_IDS = 100;

export const MAX_SCORE = 99_999.99;
export const MAX_PRICE = 9_999_999.99;

export const MIN_PLAY_YEAR = 1900;
