type RecordIds = Record<'playId' | 'gameId' | 'expansionId' | 'playerId', string>;
type Route = [screenName: string, path: string, title: string];

/** A link to every screen. app/test/routes.test.ts checks that none is missing. */
export function listRoutes({ playId, gameId, expansionId, playerId }: RecordIds): Route[] {
  return [
    ['Plays', 'plays', 'Plays'],
    ['FilteredPlays', 'stats/history?title=Wins&filter=%7B%7D', 'Wins'],
    ['PlayDetail', `plays/play/${playId}`, 'Play'],
    ['SharePlay', `plays/play/${playId}/share`, 'Share result'],
    ['LogPlay', 'plays/log-play', 'Log play'],
    ['EditPlay', `plays/play/${playId}/edit`, 'Edit play'],

    ['Collection', 'collection', 'Collection'],
    ['GameDetail', `collection/game/${gameId}`, 'Game'],
    ['AddGame', 'collection/add-game', 'Add game'],
    ['EditGame', `collection/game/${gameId}/edit`, 'Edit game'],
    ['AddExpansion', `collection/game/${gameId}/add-expansion`, 'Add expansion'],
    ['EditExpansion', `collection/expansion/${expansionId}/edit`, 'Edit expansion'],
    ['MergeGame', `collection/game/${gameId}/merge`, 'Merge game'],
    ['Suggestions', 'collection/what-to-play', 'What shall we play?'],

    ['Players', 'players', 'Players'],
    ['PlayerDetail', `players/player/${playerId}`, 'Player'],
    ['PlayerGames', `players/player/${playerId}/games`, 'Record by game'],
    ['AddPlayer', 'players/add-player', 'Add player'],
    ['EditPlayer', `players/player/${playerId}/edit`, 'Edit player'],
    ['MergePlayer', `players/player/${playerId}/merge`, 'Merge player'],

    ['Stats', 'stats', 'Stats'],
    ['TopWinners', 'stats/top-winners', 'Top winners'],
    ['HobbyNumbers', 'stats/hobby-numbers', 'Hobby numbers'],
    ['PlayedGames', 'stats/played-games/all', 'Most played'],
    ['OwnedGames', 'stats/owned-games/all', 'Owned'],
    ['YearInReview', 'stats/year-in-review/2024', 'Year in review'],

    ['Settings', 'settings', 'Settings'],
    ['SignIn', 'settings/sign-in', 'Sign in'],
    ['Import', 'settings/import', 'Import'],
    ['Duplicates', 'settings/duplicates', 'Duplicates'],
    ['KeptPlays', 'settings/recently-deleted', 'Recently deleted'],
  ];
}
