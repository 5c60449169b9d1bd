import type { ComponentType, ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

/** The components that keep content clear of the on-screen keyboard. */
export interface KeyboardComponents {
  Provider: ComponentType<{ children: ReactNode }>;
  /** Scrolls the focused field to `bottomOffset` points above the keyboard. */
  ScrollView: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView>; bottomOffset?: number }>;
  /** Rises with the keyboard. */
  StickyView: ComponentType<ViewProps & { offset?: { opened: number } }>;
  /** Shrinks by the keyboard's height. */
  AvoidingView: ComponentType<ViewProps & { behavior?: 'padding' }>;
}

/** The height of the window that the keyboard covers; 0 while it is closed. */
export type UseKeyboardHeight = () => number;

/** For when an input with `inputMode="none"` has taken the focus, which it keeps. */
export type HideSystemKeyboard = () => void;
