import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { video } from '../../../src/device/video.js';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

function renderPlayer({ uri = 'https://club.example/1.mp4', status = 'loading' } = {}) {
  const listeners = new Set();
  const player = {
    status,
    play: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const onError = jest.fn();
  useVideoPlayer.mockReturnValue(player);
  render(<video.Player uri={uri} onError={onError} />);
  const emitStatus = (nextStatus) =>
    listeners.forEach((listener) => listener({ status: nextStatus }));
  return { player, onError, emitStatus };
}

test('plays once the video is ready', () => {
  const { player, emitStatus } = renderPlayer();

  emitStatus('readyToPlay');

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('does not resume after a seek', () => {
  const { player, emitStatus } = renderPlayer();

  ['readyToPlay', 'loading', 'readyToPlay'].forEach(emitStatus);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('reports a playback error', () => {
  const { onError, emitStatus } = renderPlayer();

  emitStatus('error');

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports an error raised before it subscribed', () => {
  const { onError } = renderPlayer({ status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  ['https://club.example/1.mp4', true],
  ['https://club.example/1.m3u8', false],
])('sets useCaching for %s to %s', (uri, useCaching) => {
  renderPlayer({ uri });

  expect(useVideoPlayer).toHaveBeenLastCalledWith({ uri, useCaching });
});
