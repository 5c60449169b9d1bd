import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { UseFocusScope } from './useFocusScope.types';

export const useFocusScope: UseFocusScope = (isActive) => {
  const containerRef = useRef<View & HTMLElement>(null);
  const lastControlRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!isActive || !container) return;

    if (!hasFocus(container)) lastControlRef.current?.focus({ preventScroll: true });
    if (!hasFocus(container)) focusFirstHeading(container);

    function recordControl({ target }: FocusEvent): void {
      // Returning to a text field would open a touch device's keyboard.
      const isRestorable = target instanceof HTMLElement && !target.matches('input, textarea');
      lastControlRef.current = isRestorable ? target : null;
    }
    container.addEventListener('focusin', recordControl);
    return () => container.removeEventListener('focusin', recordControl);
  }, [isActive]);

  return containerRef;
};

function hasFocus(container: HTMLElement): boolean {
  return container.contains(document.activeElement);
}

function focusFirstHeading(container: HTMLElement): void {
  const heading = container.querySelector<HTMLElement>('[role="heading"]');
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
}
