import { computeOverview, DEFINITIONS, type Overview } from '@tracker/core/stats';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useOpenScreen, useStackNavigation } from '../../../navigation/hooks';
import type { StatsParams } from '../../../navigation/params';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { MonthlyGraph } from '../../../ui/graph/MonthlyGraph';
import { Deferred } from '../../../ui/layout/Deferred';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { Columns } from '../Columns';
import { GroupFilter } from '../scope/GroupFilter';
import { PeriodSelector } from '../scope/PeriodSelector';
import { describePeriod } from '../scope/scopeText';
import type { StatsScope } from '../scope/statsScope';
import { useStatsScope } from '../scope/useStatsScope';
import { TopWinnersSection } from '../winners/TopWinnersSection';
import { MoreStatsLinks } from './MoreStatsLinks';
import { CollectionSection, MostPlayedSection, NewToMeSection, TotalsSection } from './sections';

export function StatsScreen({ route: { params } }: RouteProps<'Stats'>): ReactNode {
  const view = useLibraryView();
  const navigation = useStackNavigation();
  const scope = useStatsScope(params);
  const overview = useMemo(() => computeOverview(view, scope.filter, scope.today), [view, scope]);

  function updateScope(changes: StatsParams): void {
    navigation.setParams(changes);
  }

  return (
    <Screen title="Stats" layout="wide">
      <View>
        <PeriodSelector scope={scope} onChange={updateScope} />
        {view.plays.length > 0 && <GroupFilter scope={scope} onChange={updateScope} />}
      </View>
      {overview.plays.count > 0 ? (
        <Figures overview={overview} scope={scope} params={params} />
      ) : (
        <>
          <EmptyPeriod />
          {view.games.size > 0 && <CollectionSection counts={overview.collection} />}
        </>
      )}
    </Screen>
  );
}

interface FiguresProps {
  overview: Overview;
  scope: StatsScope;
  params: StatsParams | undefined;
}

function Figures({ overview, scope, params }: FiguresProps): ReactNode {
  const openScreen = useOpenScreen();
  const openPlays = useOpenPlays();
  const showPlayedGames = (): void => openScreen('PlayedGames', { ...params, list: 'all' });

  return (
    <>
      <TotalsSection
        title={describePeriod(scope)}
        overview={overview}
        onShowGames={showPlayedGames}
      />
      <Columns
        first={<MostPlayedSection overview={overview} onShowGames={showPlayedGames} />}
        second={
          <Deferred>
            <TopWinnersSection
              players={overview.players}
              order={scope.winnerOrder}
              onShowAll={() => openScreen('TopWinners', params)}
            />
          </Deferred>
        }
      />
      <Deferred>
        <Section title="Plays per month" explanation={DEFINITIONS.playsPerMonth}>
          <MonthlyGraph
            series={overview.playsPerMonth}
            unit="play"
            onOpenPlays={(filter) => openPlays('Plays per month', filter)}
          />
        </Section>
        <Columns
          first={
            <NewToMeSection
              overview={overview}
              onShowGames={() => openScreen('PlayedGames', { ...params, list: 'new-to-me' })}
            />
          }
          second={
            <>
              <CollectionSection counts={overview.collection} />
              <MoreStatsLinks scope={scope} params={params} />
            </>
          }
        />
      </Deferred>
    </>
  );
}

function EmptyPeriod(): ReactNode {
  const view = useLibraryView();
  const navigation = useStackNavigation();
  const openScreen = useOpenScreen();

  return (
    <EmptyState title="No plays in this period">
      {view.plays.length === 0 ? (
        <Button mode="contained" label="Log a play" onPress={() => openScreen('LogPlay')} />
      ) : (
        <Button
          mode="outlined"
          label="Show all plays"
          onPress={() => navigation.replaceParams({})}
        />
      )}
    </EmptyState>
  );
}
