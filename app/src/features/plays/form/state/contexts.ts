import type { PlayFormValues } from '@tracker/core/library';
import type { PlayFormErrors, ScoreCell } from '@tracker/core/playForm';
import { createContext } from 'react';
import type { HostInstance } from 'react-native';

import { useRequiredContext } from '../../../../state/useRequiredContext';

// The contexts are split by how often they change, so that a score key renders only the rows that it
// changes. Formik's own context would render every field.

export type UpdateValues = (getNextValues: (values: PlayFormValues) => PlayFormValues) => void;

/** A new object for each Save that validation rejected. */
export interface RejectedSave {
  firstFieldName: string;
}

export interface PlayFormContextValue {
  isNewPlay: boolean;
  updateValues: UpdateValues;
  /** Empty until the first Save. */
  errors: PlayFormErrors;
  rejectedSave: RejectedSave | null;
  scrollIntoView: (target: HostInstance) => void;
  closeKeypad: () => void;
}

export interface ScoreFocus {
  /** The cell that the keypad types into, or null while the keypad is closed. */
  activeCell: ScoreCell | null;
  setActiveCell: (cell: ScoreCell | null) => void;
  focusNextCell: () => void;
}

export const PlayFormContext = createContext<PlayFormContextValue | null>(null);
export const ScoreFocusContext = createContext<ScoreFocus | null>(null);
export const ValuesContext = createContext<PlayFormValues | null>(null);

/** Renders the caller on every key; pass parts of the result to memoized components. */
export function useValuesContext(): PlayFormValues {
  return useRequiredContext(ValuesContext);
}

export function usePlayFormContext(): PlayFormContextValue {
  return useRequiredContext(PlayFormContext);
}

export function useScoreFocusContext(): ScoreFocus {
  return useRequiredContext(ScoreFocusContext);
}
