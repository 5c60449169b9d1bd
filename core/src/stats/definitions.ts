/** What each figure means, in the words that a screen shows when the figure is tapped. */
export const DEFINITIONS = {
  totals:
    'Every play in the period counts, even one whose result you chose not to count. Hours add up the plays that have a duration.',
  gameTotals:
    'Every play of this game counts, even one whose result you chose not to count. Hours add up the plays that have a duration.',
  playerTotals:
    "Every play this player took part in. Win rate is wins divided by plays, cooperative and solo ones included. Plays marked “Don't count the result” are left out of it.",
  mostPlayed:
    'Games by number of plays. Of two with the same number, the one played last is first.',
  winRate:
    "Wins divided by plays. A cooperative win or loss counts for everyone at the table. Plays marked “Don't count the result” are left out.",
  topWinners:
    'Players with at least three plays in the period are ranked; the others are listed under “Not enough plays”. Guests are never ranked.',
  aboveExpected:
    'One win in four is par at a four-player table, and one in two in a duel. Each competitive play expects winners ÷ seats from every player; this is how far the real wins are above or below the total. It needs three competitive plays.',
  competitive: 'Plays that are not cooperative, with two or more players and a winner.',
  coop: 'Cooperative plays with two or more players.',
  solo: 'Plays with one player.',
  playsPerMonth: "Plays in each calendar month, in this device's time zone.",
  winsPerMonth:
    "Wins in each calendar month, cooperative and solo ones included, from this player's first play to their last.",
  newToMe:
    'Games whose earliest play with you at the table is in this period and marked as your first time. Until a player is marked as Me: games first logged in this period.',
  collection:
    'Your collection as it is today, whatever the period. Never played counts owned games with no play at any time.',
  favoriteGame: 'The game this player has played most. A tie goes to the one played last.',
  bestGame:
    'The highest win rate among games with at least three plays. A tie goes to more plays, then to the one played last.',
  streak:
    'Competitive wins in a row. Cooperative, solo and uncounted plays neither extend a streak nor end it.',
  nemesis:
    'The opponent who most often won when this player did not: at least three times, and more often than the reverse.',
  company: 'The players who most often sat at the same table.',
  headToHead: 'Competitive plays with both at the table, in which one won and the other did not.',
  champion:
    'The most competitive wins among players with at least three such plays of this game. The better win rate settles a tie.',
  averageScore:
    "The mean of every score in plays with the game's current scoring mode. Blank scores and uncounted results are left out.",
  bestScore:
    "The best score in plays with the game's current scoring mode. Whoever reached it first holds the record.",
  typicalWinningScore:
    'The middle winning score: half were higher and half lower. It needs three plays.',
  tableSizes:
    'Scores and the middle duration for each number of players at the table, guests included.',
  roles: 'Of the plays in which somebody had the role, those that the role won.',
  startPlayer:
    'Of the competitive plays with a start player, those that the start player won. It needs three plays.',
  costPerPlay: 'The price paid, divided by the number of plays.',
  hIndex:
    'The largest number H for which you have played H different games at least H times each. It rewards both breadth and depth.',
  milestones:
    'How many games you have played at least 5, 10, 25 and 100 times. A game counts towards every milestone it has passed.',
  challenge:
    "Play ten games ten times each in one calendar year. The year's ten most played games fill the grid, with up to ten plays each.",
  playDays: 'Each day on which you logged a play. Tap a month, then a day, to see its plays.',
  longestUnplayed: 'Games you own and have played, starting with the one that has waited longest.',
  busiestDay: 'The day of the year with the most plays. A tie goes to the later day.',
  topLocation: 'The location of the most plays in the year. Plays with no location are left out.',
} as const;
