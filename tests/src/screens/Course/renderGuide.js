import { act } from '@testing-library/react-native';
import { buildClubContent, buildHole } from '../../../fixtures/clubContent.js';
import { offsetPosition } from '../../../fixtures/holePositions.js';
import { advanceTime, renderApp } from '../../support/renderApp.jsx';
import { createTestCapabilities } from '../../support/testCapabilities.js';

/** Opens hole 1 of a three-hole course. `moveTo(yards)` reports a fix that far from its green. */
export async function renderGuide({ path = 'course/1', hole, content, ...overrides } = {}) {
  const holes = [{ ...buildHole(1), ...hole }, buildHole(2), buildHole(3)];
  const capabilities = createTestCapabilities({
    content: buildClubContent({ holes, ...content }),
    ...overrides,
  });
  const { user } = await renderApp({ path, capabilities });

  async function moveTo(yards, accuracyMetres = 3) {
    const position = offsetPosition(holes[0].green.centre, { north: -yards });
    act(() => capabilities.location.emitFix({ ...position, accuracyMetres }));
    await advanceTime(1000);
  }
  return { capabilities, user, moveTo };
}
