import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

/** A grid cell of 170 points on a 3x screen. */
const MAX_COVER_PIXELS = 512;
const JPEG_QUALITY = 0.8;

export type CoverPickResult =
  | { kind: 'picked'; jpegBase64: string }
  | { kind: 'canceled' | 'permission-denied' | 'unreadable' };

/** Opens the photo library, and returns the chosen photo as a small square JPEG. */
export async function pickCoverPhoto(): Promise<CoverPickResult> {
  try {
    if (!(await requestPhotoAccess())) return { kind: 'permission-denied' };
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    const [asset] = assets ?? [];
    return asset ? { kind: 'picked', jpegBase64: await encodeCover(asset) } : { kind: 'canceled' };
  } catch {
    return { kind: 'unreadable' };
  }
}

async function requestPhotoAccess(): Promise<boolean> {
  // Android's photo picker needs no permission. Below Android 13 the request would be for storage
  // access, which the manifest does not declare, and so would always be denied.
  if (Platform.OS === 'android') return true;
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

/** Crops to the center, since a browser has no cropping step, and downscales. */
async function encodeCover({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const cropSize = Math.min(width, height);
  const outputSize = Math.min(cropSize, MAX_COVER_PIXELS);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - cropSize) / 2),
      originY: Math.floor((height - cropSize) / 2),
      width: cropSize,
      height: cropSize,
    })
    .resize({ width: outputSize, height: outputSize })
    .renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (base64 === undefined) throw new Error('saveAsync returned no base64 data');
  return base64;
}
