import { createTestId } from './builders';

/** Rows get `id` 1, 2, … and a UUID. By default Ada, the owner, beats Bo at Azul. */
export function buildBgStatsFile({
  games = [{ name: 'Azul' }] as object[],
  players = [{ name: 'Ada' }, { name: 'Bo' }] as object[],
  plays = [{}] as object[],
  extra = {},
} = {}) {
  const addIds = (rows: object[], label: string, defaults = {}) =>
    rows.map((row, index) => ({
      id: index + 1,
      uuid: createTestId(`${label} ${index}`),
      ...defaults,
      ...row,
    }));
  return JSON.stringify({
    games: addIds(games, 'game', { highestWins: true }),
    players: addIds(players, 'player'),
    locations: [{ id: 1, name: 'Kitchen' }],
    plays: addIds(plays, 'play', {
      gameRefId: 1,
      playDate: '2023-05-06 20:15:00',
      playerScores: [
        { playerRefId: 1, score: '50', winner: true },
        { playerRefId: 2, score: '40' },
      ],
    }),
    userInfo: { meRefId: 1 },
    ...extra,
  });
}

function formatAttributes(attributes: object) {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');
}

export interface BggPlay {
  item?: object;
  players?: object[];
  comments?: string;
  [attribute: string]: unknown;
}

/** Plays get `id` 1, 2, …. By default Ada, the owner, beats Bo at Azul. */
export function buildBggPlaysFile(plays: BggPlay[], root: object = { username: 'ada' }) {
  const defaultPlayers = [{ username: 'ada', name: 'Ada', win: 1 }, { name: 'Bo' }];
  const elements = plays.map(
    ({ item, players = defaultPlayers, comments = '', ...attributes }, index) => `
      <play ${formatAttributes({ id: index + 1, date: '2023-05-06', ...attributes })}>
        <item ${formatAttributes({ name: 'Azul', objectid: 230802, ...item })}/>
        <comments>${comments}</comments>
        <players>${players.map((player) => `<player ${formatAttributes(player)}/>`).join('')}</players>
      </play>`,
  );
  return `<?xml version="1.0"?><plays ${formatAttributes(root)}>${elements.join('')}</plays>`;
}

/** Each item is a name, `status` attributes and optionally further XML. */
export function buildBggCollectionFile(
  items: { name: string; id: number; status: object; xml?: string }[],
) {
  const elements = items.map(
    ({ name, id, status, xml = '' }) =>
      `<item objectid="${id}" subtype="boardgame"><name>${name}</name><status ${formatAttributes(status)}/>${xml}</item>`,
  );
  return `<items>${elements.join('')}</items>`;
}
