import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Notice from '../../../src/components/Notice.jsx';
import SwitchRow from '../../../src/components/SwitchRow.jsx';
import TextField from '../../../src/components/TextField.jsx';
import { advanceTime } from '../support/renderApp.jsx';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

async function renderSettled(element) {
  render(element);
  await advanceTime(500);
}

afterEach(() => jest.clearAllMocks());

test('a switch has the label prop that the native view reads', async () => {
  await renderSettled(<SwitchRow title="Add a frame" value onChange={jest.fn()} />);
  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Add a frame');
});

test("VoiceOver announces a field's error", async () => {
  await renderSettled(<TextField label="Name" error="Enter your name" />);
  expect(listAnnouncements()).toEqual(['Enter your name']);
});

test('VoiceOver announces a refusal', async () => {
  await renderSettled(<Notice tone="danger" title="This event is now full" />);
  expect(listAnnouncements()).toEqual(['This event is now full']);
});

test('VoiceOver does not announce a standing notice', async () => {
  await renderSettled(<Notice title="You're offline" />);
  expect(listAnnouncements()).toEqual([]);
});
