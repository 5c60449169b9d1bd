import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { LineGraph } from 'react-native-graph';

import { sampleLine } from './geometry';
import type { GraphLineProps } from './GraphLine.types';

const LINE_THICKNESS = 2;
/** The graph reads every second pixel, so narrower segments would lose their peaks. */
const MIN_SEGMENT_WIDTH = 8;

/** A line through at least two values. A dense one is drawn on a larger canvas and scaled down. */
export function SkiaLine({ values, maxValue, width, height, color }: GraphLineProps): ReactNode {
  const segmentWidth = width / values.length;
  const magnification = Math.max(MIN_SEGMENT_WIDTH / segmentWidth, 1);
  const lineWidth = Math.round((width - segmentWidth) * magnification);
  const thickness = Math.round(LINE_THICKNESS * Math.sqrt(magnification));

  const { points, range } = useMemo(
    () => ({
      // The dates only space the samples. Starting at 1 keeps each clear of a rounding boundary.
      points: sampleLine(values, lineWidth).map((value, x) => ({ value, date: new Date(x + 1) })),
      range: {
        x: { min: new Date(0), max: new Date(lineWidth + 1) },
        y: { min: 0, max: maxValue },
      },
    }),
    [values, lineWidth, maxValue],
  );

  // The graph pads each side by the line's thickness.
  const canvasWidth = lineWidth + 2 * thickness;
  const canvasHeight = Math.round(height * magnification) + 2 * thickness;
  const frame = {
    width: canvasWidth,
    height: canvasHeight,
    left: (width - canvasWidth) / 2,
    top: (height - canvasHeight) / 2,
    transform: [{ scale: 1 / magnification }],
  };

  return (
    <LineGraph
      animated={false}
      points={points}
      range={range}
      color={color}
      lineThickness={thickness}
      aria-hidden
      style={[styles.canvas, frame]}
    />
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
