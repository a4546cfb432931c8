import { screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { renderApp } from '../support/renderApp.jsx';
import { pressControl } from '../support/roundScreens.js';

const queryScreenButton = () => screen.queryByRole('button', { name: 'Share photo' });

// With a photo picked, Close opens a dialog.
beforeEach(async () => {
  await renderApp({ path: 'photo' });
  await pressControl('Library');
});

test('opening a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Close');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  let replacedPlatform;
  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  test('a dialog hides the screen behind it from TalkBack', async () => {
    await pressControl('Close');
    expect(queryScreenButton()).toBeNull();
  });

  test('closing the dialog exposes the screen again', async () => {
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(queryScreenButton()).toBeOnTheScreen();
  });
});
