import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PX = 2560;
const JPEG_QUALITY = 0.9;
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** Encoding the decoded pixels applies the EXIF rotation and drops all metadata, GPS included. */
async function reencodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_EDGE_PX) {
      const longEdge = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longEdge]: MAX_EDGE_PX }).renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image?.release();
    context.release();
  }
}

async function toOutcome(result) {
  if (!result?.assets) return { status: 'cancelled' };
  return { status: 'picked', photo: await reencodePhoto(result.assets[0].uri) };
}

export const photos = {
  /** `source` is 'camera' or 'library'. The status is 'picked', 'cancelled' or 'denied'. */
  async pickPhoto(source) {
    const isCamera = source === 'camera';
    const { granted } = await (isCamera
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    if (!granted) return { status: 'denied' };
    const launchPicker = isCamera
      ? ImagePicker.launchCameraAsync
      : ImagePicker.launchImageLibraryAsync;
    return toOutcome(await launchPicker(PICKER_OPTIONS));
  },

  /** Android may destroy the app while the camera is open; this returns the photo taken then. */
  recoverPhoto: async () => toOutcome(await ImagePicker.getPendingResultAsync()),

  /** Resolves to the URI of a JPEG of the view, at the screen's pixel density. */
  async captureView(viewRef) {
    const { captureRef } = await import('react-native-view-shot');
    return captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY });
  },
};
