import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.jsx';

const getButton = (name) => screen.getByRole('button', { name });

async function renderDraft() {
  const app = await renderApp({ path: 'photo' });
  await app.user.press(getButton('Library'));
  fireEvent.changeText(screen.getByLabelText('Caption (optional)'), ' A birdie! ');
  return app;
}

test('sharing is disabled without a photo', async () => {
  await renderApp({ path: 'photo' });
  expect(getButton('Share photo')).toBeDisabled();
});

test('sharing copies the caption and says so', async () => {
  const { user, capabilities } = await renderDraft();
  await user.press(getButton('Share photo'));
  expect(capabilities.clipboard.copyText).toHaveBeenCalledWith('A birdie!');
  expect(screen.getByText(/Caption copied/)).toBeOnTheScreen();
});

test('a cancelled picker keeps the earlier photo', async () => {
  const { user, capabilities } = await renderDraft();
  jest.spyOn(capabilities.photos, 'pickPhoto').mockResolvedValue({ status: 'cancelled' });
  await user.press(getButton('Take photo'));
  await user.press(getButton('Share photo'));
  expect(capabilities.shareSheet.shareFile.mock.lastCall[0].uri).toBe('file:///library.jpg');
});

test.each([
  ['Take photo', 'The camera is not allowed'],
  ['Library', 'Photos are not allowed'],
])(
  'a denied permission for "%s" is explained, with Settings',
  async (buttonName, expectedTitle) => {
    const { user, capabilities } = await renderApp({ path: 'photo' });
    jest.spyOn(capabilities.photos, 'pickPhoto').mockResolvedValue({ status: 'denied' });
    await user.press(getButton(buttonName));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await user.press(getButton('Settings'));
    expect(capabilities.links.openSettings).toHaveBeenCalled();
  },
);

test('a failed share is shown and keeps the draft', async () => {
  const { user, capabilities } = await renderDraft();
  capabilities.shareSheet.shareFile.mockRejectedValue(new Error('Sharing failed'));
  await user.press(getButton('Share photo'));
  expect(screen.getByText("Couldn't share the photo")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A birdie!')).toBeOnTheScreen();
});

test('closing an unshared draft asks first', async () => {
  const { user } = await renderDraft();
  await user.press(getButton('Close'));
  await user.press(getButton('Discard'));
  expect(screen.queryByLabelText('Caption (optional)')).toBeNull();
});
