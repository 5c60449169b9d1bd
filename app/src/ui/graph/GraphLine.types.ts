export interface GraphLineProps {
  /** Each is drawn at the center of an equal share of `width`. */
  values: readonly number[];
  /** The value at the top of the plot; the bottom is 0. */
  maxValue: number;
  width: number;
  height: number;
  /** A hex color; react-native-graph throws on any other form. */
  color: string;
}
