import { createClock } from '../../../src/device/clock.js';

test('follows the server when the phone is an hour out', () => {
  let deviceTime = 0;
  const clock = createClock(() => deviceTime);
  clock.syncWithServer(3_600_000);
  deviceTime += 250;
  expect(clock.now()).toBe(3_600_250);
});

test("ignores a difference within the Date header's precision", () => {
  const clock = createClock(() => 10_900);
  clock.syncWithServer(10_000);
  expect(clock.now()).toBe(10_900);
});
