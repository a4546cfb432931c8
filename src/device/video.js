import VideoPlayer from './VideoPlayer.jsx';

// A getter, so that Metro's inline requires load expo-video when a video is first played.
export const video = {
  get Player() {
    return VideoPlayer;
  },
};
