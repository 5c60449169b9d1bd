import type { LibraryView } from '@tracker/core/library';
import { DEFINITIONS, type PlayFilter, type YearInReview } from '@tracker/core/stats';

import {
  createDateFormatter,
  formatCount,
  formatNumber,
  formatWinRate,
  formatWinRecord,
} from '../../../ui/format';

const formatDay = createDateFormatter({ day: 'numeric', month: 'long' });

export interface Highlight {
  label: string;
  value: string;
  detail: string;
  explanation: string;
  /** Selects the plays behind the figure. */
  filter: PlayFilter;
}

/** The year's figures beyond its totals; one with too little data is left out. */
export function listHighlights(view: LibraryView, review: YearInReview): Highlight[] {
  const { topWinner, myRecord, newToMe, busiestDay, topLocation, hIndex } = review;
  const highlights: Highlight[] = [];

  if (topWinner) {
    highlights.push({
      label: 'Top winner',
      value: view.getPlayer(topWinner.playerId).name,
      detail: formatWinRecord(topWinner.overall),
      explanation: DEFINITIONS.topWinners,
      filter: topWinner.overall.wins.filter,
    });
  }
  if (myRecord && myRecord.overall.plays.count > 0) {
    const { wins, plays } = myRecord.overall;
    highlights.push({
      label: 'My win rate',
      value: formatWinRate(wins.count, plays.count),
      detail: formatWinRecord(myRecord.overall),
      explanation: DEFINITIONS.winRate,
      filter: plays.filter,
    });
  }
  if (newToMe.games.length > 0) {
    highlights.push({
      label: 'New to me',
      value: formatCount(newToMe.games.length, 'game'),
      detail: 'played for the first time',
      explanation: DEFINITIONS.newToMe,
      filter: newToMe.firstPlays.filter,
    });
  }
  if (busiestDay.plays.count > 1) {
    highlights.push({
      label: 'Busiest day',
      value: formatDay(busiestDay.date),
      detail: formatCount(busiestDay.plays.count, 'play'),
      explanation: DEFINITIONS.busiestDay,
      filter: busiestDay.plays.filter,
    });
  }
  if (topLocation) {
    highlights.push({
      label: 'Favourite place',
      value: topLocation.location,
      detail: formatCount(topLocation.plays.count, 'play'),
      explanation: DEFINITIONS.topLocation,
      filter: topLocation.plays.filter,
    });
  }
  if (hIndex.value > 1) {
    highlights.push({
      label: 'H-index',
      value: formatNumber(hIndex.value),
      detail: `games with ${hIndex.value}+ plays`,
      explanation: DEFINITIONS.hIndex,
      filter: hIndex.plays.filter,
    });
  }
  return highlights;
}
