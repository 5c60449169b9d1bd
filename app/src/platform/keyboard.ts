import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import type { KeyboardComponents } from './keyboard.types';

export const KeyboardAware: KeyboardComponents = {
  Provider: KeyboardProvider,
  // Its ref is a ScrollView with further methods, which the app does not use.
  ScrollView: KeyboardAwareScrollView as KeyboardComponents['ScrollView'],
  StickyView: KeyboardStickyView,
  AvoidingView: KeyboardAvoidingView,
};
