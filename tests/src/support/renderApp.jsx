import { act, render, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App.js';
import { createTestCapabilities } from './testCapabilities.js';

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Renders the whole app as if the deep link `path` had launched it. */
export async function renderApp({ path = '', capabilities = createTestCapabilities() } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`marram://${path}`);
  render(<App capabilities={capabilities} />);
  // One step each for the fonts, the initial URL and the first queries.
  for (let step = 0; step < 3; step += 1) await advanceTime(10);
  return { capabilities, user: userEvent.setup({ advanceTimers: advanceTime }) };
}
