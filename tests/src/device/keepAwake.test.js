import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../../../src/device/keepAwake.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s', (method, nativeFunction) => {
  test('passes the tag on', async () => {
    nativeFunction.mockResolvedValue();
    await keepAwake[method]('scorecard');
    expect(nativeFunction).toHaveBeenLastCalledWith('scorecard');
  });

  test('ignores a native failure', async () => {
    nativeFunction.mockRejectedValue(new Error('No current activity'));
    await expect(keepAwake[method]('scorecard')).resolves.toBeUndefined();
  });
});
