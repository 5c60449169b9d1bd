import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Every picture is laid out at this width, so it wraps the same at any displayed size. */
const LAYOUT_WIDTH = 360;

interface ScaledViewProps {
  width: number;
  ref?: Ref<View>;
  children: ReactNode;
}

/** Scales a picture to `width`, and takes up the scaled height. */
export function ScaledView({ width, ref, children }: ScaledViewProps): ReactNode {
  const [layoutHeight, setLayoutHeight] = useState(0);
  const scale = width / LAYOUT_WIDTH;
  return (
    // Android flattens layout-only views, which could then not be captured.
    <View ref={ref} collapsable={false} style={{ width, height: Math.floor(layoutHeight * scale) }}>
      <View
        onLayout={({ nativeEvent }) => setLayoutHeight(nativeEvent.layout.height)}
        style={[styles.content, { transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: LAYOUT_WIDTH,
    transformOrigin: 'top left',
  },
});
