import { type ReactNode, useRef, useState, useTransition } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { useSnackbar } from '../overlays/Snackbar';
import { lightTheme, radius } from '../theme';
import { ScaledView } from './ScaledView';
import { sharePicture } from './sharePicture';

const EXPORT_WIDTH_PIXELS = 1080;
const MAX_PREVIEW_WIDTH = 420;

interface PictureScreenProps {
  title: string;
  picture: ReactNode;
  /** The preview's accessible name. */
  description: string;
  /** The shared file's name, without its extension. */
  baseName: string;
  /** Rendered above the preview. */
  controls?: ReactNode;
  /** Rendered below the preview. */
  children?: ReactNode;
}

/** Previews a picture and shares it as a PNG, which is the same in light and dark mode. */
export function PictureScreen({
  title,
  picture,
  description,
  baseName,
  controls,
  children,
}: PictureScreenProps): ReactNode {
  const { scale: pixelRatio } = useWindowDimensions();
  const showSnackbar = useSnackbar();
  const exportViewRef = useRef<View>(null);
  const [previewWidth, setPreviewWidth] = useState(0);
  const [isSharing, startSharing] = useTransition();
  // A fractional width would leave a blank column at the edge of the capture.
  const exportWidth = Math.ceil(EXPORT_WIDTH_PIXELS / pixelRatio);
  const themedPicture = <ThemeProvider theme={lightTheme}>{picture}</ThemeProvider>;

  async function shareOrReportFailure(): Promise<void> {
    try {
      await sharePicture(exportViewRef, baseName);
    } catch {
      showSnackbar("Couldn't share the picture. Try again.");
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          mode="contained"
          icon="share-2"
          label="Share picture"
          isDisabled={isSharing || previewWidth === 0}
          onPress={() => startSharing(shareOrReportFailure)}
        />
      }
    >
      {controls}
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}
        style={styles.preview}
      >
        <ScaledView width={previewWidth}>{themedPicture}</ScaledView>
      </View>
      {children}
      {/* A capture has its view's pixel size, so a hidden copy is drawn at the export width. */}
      <View aria-hidden style={styles.clipped}>
        <ScaledView ref={exportViewRef} width={exportWidth}>
          {themedPicture}
        </ScaledView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PREVIEW_WIDTH,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  clipped: { position: 'absolute', top: 0, left: 0, width: 0, height: 0, overflow: 'hidden' },
});
