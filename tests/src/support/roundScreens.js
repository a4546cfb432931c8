import { fireEvent, screen } from '@testing-library/react-native';
import { createStorageStandIn } from '../../../dev/standIns/storage.js';
import { createRoundsStore } from '../../../src/services/rounds.store.js';
import { buildRoundEntries } from '../../fixtures/rounds.js';
import { advanceTime, renderApp } from './renderApp.jsx';
import { createTestCapabilities } from './testCapabilities.js';

/** Launches the app at `path` with `rounds` stored. Resolves to its capabilities. */
export async function launchWithRounds(path, rounds = [], overrides = {}) {
  const storage = createStorageStandIn(buildRoundEntries(rounds));
  const capabilities = createTestCapabilities({ storage, ...overrides });
  await renderApp({ path, capabilities });
  return capabilities;
}

export const readStoredRounds = async ({ storage }) =>
  (await createRoundsStore(storage).loadRounds()).rounds;

/** Presses the control that has `name` as its label, or else as its text. A dialog's comes last. */
export async function pressControl(name) {
  const labelledControls = screen.queryAllByLabelText(name);
  fireEvent.press(labelledControls.at(-1) ?? screen.getAllByText(name).at(-1));
  await advanceTime(10);
}
