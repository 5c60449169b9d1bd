import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ScreenStatusContext } from './layout/screenFrame';

/**
 * Has VoiceOver or TalkBack read `message` when it changes, or on a covered screen, when that is
 * next shown. Browsers rely on the element's role.
 */
export function useAnnouncement(message: string | undefined): void {
  const isVisible = use(ScreenStatusContext) !== 'covered';
  const lastMessageRef = useRef<string>(undefined);
  useEffect(() => {
    if (!isVisible || message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);
}
