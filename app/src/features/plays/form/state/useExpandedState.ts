import { type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { usePlayFormContext } from './contexts';

interface ExpandedState {
  isExpanded: boolean;
  setIsExpanded: (isExpanded: boolean) => void;
  /** For the view around the control and its fields, which scrolls into view on expanding. */
  containerRef: RefObject<View | null>;
}

/** The state of a collapsible part of the form. An error at one of `fieldNames` expands it. */
export function useExpandedState(fieldNames: readonly string[]): ExpandedState {
  const { errors, closeKeypad, scrollIntoView } = usePlayFormContext();
  const containerRef = useRef<View>(null);
  const [expandedBy, setExpandedBy] = useState<'user' | 'error' | null>(null);
  if (expandedBy === null && fieldNames.some((name) => errors[name])) setExpandedBy('error');

  useEffect(() => {
    if (expandedBy === 'user' && containerRef.current) scrollIntoView(containerRef.current);
  }, [expandedBy, scrollIntoView]);

  function setIsExpanded(isExpanded: boolean): void {
    closeKeypad();
    setExpandedBy(isExpanded ? 'user' : null);
  }
  return { isExpanded: expandedBy !== null, setIsExpanded, containerRef };
}
