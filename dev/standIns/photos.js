export const createPhotosStandIn = () => ({
  pickPhoto: async (source) => ({
    status: 'picked',
    photo: { uri: `file:///${source}.jpg`, width: 1600, height: 1200 },
  }),
  recoverPhoto: async () => ({ status: 'cancelled' }),
  captureView: async () => 'file:///captured.jpg',
});
