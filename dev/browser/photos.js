/** The real picker, with what a browser lacks: temporary files, and a permission to deny. */
export const createBrowserPhotos = (options, devicePhotos) => ({
  ...devicePhotos,
  ...(options.denyPhotos && { pickPhoto: async () => ({ status: 'denied' }) }),
  async captureView(viewRef) {
    const { captureRef } = await import('react-native-view-shot');
    return captureRef(viewRef, { format: 'jpg', result: 'data-uri' });
  },
});
