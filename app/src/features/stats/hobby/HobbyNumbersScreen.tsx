import { getYearRange, parseCalendarDate } from '@tracker/core/rules';
import {
  computeChallenge,
  computeHIndex,
  DEFINITIONS,
  findLatestPlayYear,
  listLongestUnplayed,
  listMilestoneGames,
  listPlayDays,
  listPlayedGames,
  listPlayYears,
} from '@tracker/core/stats';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useOpenScreen, useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { Button } from '../../../ui/controls/Button';
import { YearStepper } from '../../../ui/controls/YearStepper';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { formatNumber } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Deferred } from '../../../ui/layout/Deferred';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { Columns } from '../Columns';
import { OwnedGameRow } from '../lists/gameRows';
import { ShowAllButton } from '../lists/ShowAllButton';
import { describeScope } from '../scope/scopeText';
import type { StatsScope } from '../scope/statsScope';
import { useStatsScope } from '../scope/useStatsScope';
import { ChallengeSection } from './ChallengeSection';
import { HIndexSection } from './HIndexSection';
import { PlayDaysSection } from './PlayDaysSection';

const TITLE = 'Hobby numbers';
const PREVIEW_UNPLAYED_COUNT = 3;

export function HobbyNumbersScreen({ route: { params } }: RouteProps<'HobbyNumbers'>): ReactNode {
  const view = useLibraryView();
  const navigation = useStackNavigation();
  const openScreen = useOpenScreen();
  const scope = useStatsScope(params);
  const games = useMemo(() => listPlayedGames(view, scope.filter), [view, scope]);
  const latestYear = findLatestPlayYear(view, scope.filter);

  if (latestYear === null) {
    return (
      <Screen title={TITLE}>
        <EmptyState title="No plays in this period">
          <Button mode="outlined" label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} layout="wide">
      <Text color="onSurfaceVariant">{describeScope(view, scope)}</Text>
      <Columns
        first={
          <HIndexSection
            hIndex={computeHIndex(games)}
            onShowGames={() => openScreen('PlayedGames', { ...params, list: 'h-index' })}
          />
        }
        second={
          <Section title="Milestones" explanation={DEFINITIONS.milestones}>
            <Card>
              {listMilestoneGames(games).map(({ minPlayCount, games: { length } }) => (
                <FigureRow
                  key={minPlayCount}
                  label={`Games played ${minPlayCount}+ times`}
                  value={formatNumber(length)}
                  onPress={
                    length > 0
                      ? () =>
                          openScreen('PlayedGames', { ...params, list: `at-least-${minPlayCount}` })
                      : undefined
                  }
                />
              ))}
            </Card>
          </Section>
        }
      />
      <Deferred>
        <YearSections scope={scope} initialYear={latestYear} />
        <LongestUnplayedSection />
      </Deferred>
    </Screen>
  );
}

/** The figures that always cover a calendar year, whatever the period. */
function YearSections({
  scope,
  initialYear,
}: {
  scope: StatsScope;
  initialYear: number;
}): ReactNode {
  const view = useLibraryView();
  const [year, setYear] = useState(initialYear);
  const playYears = useViewQuery(listPlayYears, undefined);
  const years = [parseCalendarDate(scope.today).getFullYear(), ...playYears];
  const { challenge, playDays } = useMemo(
    () => ({
      challenge: computeChallenge(view, scope.filter, year),
      playDays: listPlayDays(view, { ...scope.filter, ...getYearRange(year) }),
    }),
    [view, scope, year],
  );

  return (
    <View>
      <YearStepper years={years} year={year} onChange={setYear} />
      <Columns
        first={<ChallengeSection challenge={challenge} />}
        second={<PlayDaysSection year={year} playDays={playDays} />}
      />
    </View>
  );
}

function LongestUnplayedSection(): ReactNode {
  const openScreen = useOpenScreen();
  const summaries = useLibraryView().derive(listLongestUnplayed);
  if (summaries.length === 0) return null;

  return (
    <Section title="Longest unplayed" explanation={DEFINITIONS.longestUnplayed}>
      <Card>
        {summaries.slice(0, PREVIEW_UNPLAYED_COUNT).map((summary) => (
          <OwnedGameRow key={summary.game.id} summary={summary} />
        ))}
        <ShowAllButton
          shownCount={PREVIEW_UNPLAYED_COUNT}
          totalCount={summaries.length}
          unit="game"
          onPress={() => openScreen('OwnedGames', { list: 'longest-unplayed' })}
        />
      </Card>
    </Section>
  );
}
