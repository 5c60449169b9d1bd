import {
  type LuckVerdict,
  MIN_CONCLUSIVE_PLAY_COUNT,
  type PlayerRecord,
  roundToTenth,
} from '@tracker/core/stats';

import { formatCount, formatNumber, joinDetails } from '../../ui/format';

const VERDICT_LABELS: Record<LuckVerdict, string | null> = {
  'too-early': 'too early to tell',
  'within-luck': null,
  'beyond-luck': 'more than luck',
};

/** "219 wins, 200 expected", and the verdict where it is notable. */
export function describeAboveExpected({ competitive, aboveExpected }: PlayerRecord): string {
  const wins = formatCount(competitive.wins.count, 'win');
  if (!aboveExpected) return wins;
  const expectedWins = formatNumber(roundToTenth(aboveExpected.expectedWins));
  return joinDetails(`${wins}, ${expectedWins} expected`, VERDICT_LABELS[aboveExpected.verdict]);
}

/** "+19", "−2.5" or "0". */
export function formatDifference(difference: number): string {
  const rounded = roundToTenth(difference);
  return `${rounded > 0 ? '+' : ''}${formatNumber(rounded)}`;
}

/** Says whether the gap between the wins and the expected wins is more than luck would give. */
export function explainLuck({ competitive, aboveExpected }: PlayerRecord): string {
  const plays = formatCount(competitive.plays.count, 'competitive play');
  if (!aboveExpected || aboveExpected.verdict === 'too-early') {
    return `After ${plays} it is too early to tell skill from luck. That takes at least ${MIN_CONCLUSIVE_PLAY_COUNT}.`;
  }
  const margin = formatCount(roundToTenth(aboveExpected.luckMargin), 'win');
  const comparison = aboveExpected.verdict === 'beyond-luck' ? 'more' : 'no more';
  return `Over ${plays}, luck alone can give or take about ${margin}. A gap of ${formatDifference(aboveExpected.difference)} is ${comparison} than luck would give.`;
}
