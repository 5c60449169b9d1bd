import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** How a screen is kept while another screen or tab covers it. */
export interface CoveredScreenBehavior {
  presentation: NativeStackNavigationOptions['presentation'];
  style?: object;
}
