import type { PlayFormValues } from '@tracker/core/library';
import { findNextCell, replaceSumWithResult, type ScoreCell } from '@tracker/core/playForm';
import { isScoredMode } from '@tracker/core/rules';
import { useEffect, useMemo, useState } from 'react';

import type { ScoreFocus, UpdateValues } from './contexts';
import { useLatestRef } from './useLatestRef';

export function useScoreFocus(
  values: PlayFormValues,
  updateValues: UpdateValues,
  isFirstScoreFocused: boolean,
): ScoreFocus {
  const valuesRef = useLatestRef(values);
  const [activeCell, setActiveCell] = useState(isFirstScoreFocused ? findFirstCell(values) : null);
  if (activeCell && !hasCell(values, activeCell)) setActiveCell(null);

  // A cell is too narrow for a sum, so leaving it keeps only the result.
  useEffect(() => {
    if (!activeCell) return;
    return () => updateValues((current) => replaceSumWithResult(current, activeCell));
  }, [activeCell, updateValues]);

  return useMemo(
    () => ({
      activeCell,
      setActiveCell,
      focusNextCell: () => setActiveCell(activeCell && findNextCell(valuesRef.current, activeCell)),
    }),
    [activeCell, valuesRef],
  );
}

function findFirstCell({ participants: [first], scoringMode }: PlayFormValues): ScoreCell | null {
  return first && isScoredMode(scoringMode) ? { participantId: first.id, rowIndex: null } : null;
}

function hasCell(values: PlayFormValues, { participantId, rowIndex }: ScoreCell): boolean {
  const hasRow = rowIndex === null || rowIndex < values.sheetLabels.length;
  return hasRow && values.participants.some(({ id }) => id === participantId);
}
