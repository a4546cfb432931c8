// Required on first use, because Metro would load a default import, and expo-video, at launch.
export const video = {
  get Player() {
    return require('./VideoPlayer.jsx').default;
  },
};
