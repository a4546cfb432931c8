import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photos } from '../../../src/device/photos.js';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///original.heic' }] };
const COPY = { uri: 'file:///copy.jpg', width: 800, height: 600 };

function mockDecodedImage(size) {
  const image = { ...size, saveAsync: async () => COPY, release: jest.fn() };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

afterEach(() => jest.clearAllMocks());

describe.each([
  ['camera', ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  ['library', ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
])('pickPhoto(%s)', (source, requestPermission, launchPicker) => {
  beforeEach(() => requestPermission.mockResolvedValue({ granted: true }));

  test('returns a re-encoded copy, never the original', async () => {
    launchPicker.mockResolvedValue(PICKED);
    mockDecodedImage({ width: 800, height: 600 });
    expect(await photos.pickPhoto(source)).toEqual({ status: 'picked', photo: COPY });
  });

  test('limits the long edge', async () => {
    launchPicker.mockResolvedValue(PICKED);
    const context = mockDecodedImage({ width: 3024, height: 4032 });
    await photos.pickPhoto(source);
    expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
  });

  test('does not open the picker when permission is denied', async () => {
    requestPermission.mockResolvedValue({ granted: false });
    expect(await photos.pickPhoto(source)).toEqual({ status: 'denied' });
    expect(launchPicker).not.toHaveBeenCalled();
  });

  test('reports a cancelled picker', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickPhoto(source)).toEqual({ status: 'cancelled' });
  });

  test('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(new Error('Camera unavailable'));
    await expect(photos.pickPhoto(source)).rejects.toThrow('Camera unavailable');
  });
});

test.each([
  [PICKED, 'picked'],
  [null, 'cancelled'],
])('recoverPhoto with pending result %j is %s', async (pendingResult, expectedStatus) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
  mockDecodedImage({ width: 800, height: 600 });
  expect((await photos.recoverPhoto()).status).toBe(expectedStatus);
});
