import { computeYearInReview, DEFINITIONS, listPlayYears } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenScreen, useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { Button } from '../../../ui/controls/Button';
import { YearStepper } from '../../../ui/controls/YearStepper';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { formatCount, joinDetails } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { PictureScreen } from '../../../ui/picture/PictureScreen';
import { listHighlights } from './highlights';
import { YearPicture } from './YearPicture';

const TITLE = 'Year in review';
const YEAR_PATTERN = /^\d{4}$/;

export function YearInReviewScreen({ route }: RouteProps<'YearInReview'>): ReactNode {
  const { year } = route.params;
  return YEAR_PATTERN.test(String(year)) ? (
    <YearReview year={year} />
  ) : (
    <NotFoundScreen recordName="year" />
  );
}

function YearReview({ year }: { year: number }): ReactNode {
  const view = useLibraryView();
  const navigation = useStackNavigation();
  const openScreen = useOpenScreen();
  const openPlays = useOpenPlays();
  const review = useViewQuery(computeYearInReview, year);
  const years = useViewQuery(listPlayYears, undefined);
  const stepper = (
    <YearStepper
      years={years}
      year={year}
      onChange={(nextYear) => navigation.setParams({ year: nextYear })}
    />
  );

  if (!review) {
    return (
      <Screen title={TITLE}>
        {stepper}
        <EmptyState title={`No plays in ${year}`}>
          <Button mode="contained" label="Log play" onPress={() => openScreen('LogPlay')} />
        </EmptyState>
      </Screen>
    );
  }

  const highlights = listHighlights(view, review);
  const totals = `${formatCount(review.plays.count, 'play')} of ${formatCount(review.distinctGameCount, 'game')}`;
  return (
    <PictureScreen
      title={TITLE}
      picture={<YearPicture review={review} highlights={highlights} />}
      description={`${year} in board games: ${totals}`}
      baseName={`year-in-review-${year}`}
      controls={stepper}
    >
      <Section title="Behind the picture">
        <Card>
          <FigureRow
            label="Plays"
            description={totals}
            explanation={DEFINITIONS.totals}
            onPress={() => openPlays('Plays', review.plays.filter)}
          />
          {highlights.map(({ label, value, detail, explanation, filter }) => (
            <FigureRow
              key={label}
              label={label}
              description={joinDetails(value, detail)}
              explanation={explanation}
              onPress={() => openPlays(label, filter)}
            />
          ))}
        </Card>
      </Section>
    </PictureScreen>
  );
}
