import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

import type { HideSystemKeyboard, KeyboardComponents, UseKeyboardHeight } from './keyboard.types';

/** A browser makes room for its keyboard itself, which keeps Reanimated out of the first bundle. */
export const KeyboardAware: KeyboardComponents = {
  Provider: Fragment,
  ScrollView,
  StickyView: View,
  AvoidingView: View,
};

export const useKeyboardHeight: UseKeyboardHeight = () => 0;

export const hideSystemKeyboard: HideSystemKeyboard = () => undefined;
