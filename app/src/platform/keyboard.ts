import { Platform } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import type { HideSystemKeyboard, KeyboardComponents, UseKeyboardHeight } from './keyboard.types';

export const KeyboardAware: KeyboardComponents = {
  Provider: KeyboardProvider,
  // Its ref is a ScrollView with further methods, which the app does not use.
  ScrollView: KeyboardAwareScrollView as KeyboardComponents['ScrollView'],
  StickyView: KeyboardStickyView,
  AvoidingView: KeyboardAvoidingView,
};

export const useKeyboardHeight: UseKeyboardHeight = () => useKeyboardState(({ height }) => height);

/** iOS hides the keyboard itself, but Android leaves it on the screen. */
export const hideSystemKeyboard: HideSystemKeyboard = () => {
  if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
};
