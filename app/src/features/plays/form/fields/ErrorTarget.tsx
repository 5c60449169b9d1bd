import { type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { usePlayFormContext } from '../state/contexts';

interface ErrorTargetProps extends ViewProps {
  fieldNames: readonly string[];
}

/** Scrolls into view when Save is rejected and the first error is at one of `fieldNames`. */
export function ErrorTarget({ fieldNames, ...props }: ErrorTargetProps): ReactNode {
  const { errors, rejectedSave, scrollIntoView } = usePlayFormContext();
  const ref = useRef<View>(null);
  const isTarget = fieldNames.some((name) => name === rejectedSave?.firstFieldName && errors[name]);

  useEffect(() => {
    if (isTarget && ref.current) scrollIntoView(ref.current);
  }, [isTarget, rejectedSave, scrollIntoView]);

  return <View ref={ref} collapsable={false} {...props} />;
}
