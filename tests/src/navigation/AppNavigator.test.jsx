import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../support/renderApp.jsx';

test.each([
  ['nowhere/at/all', 'Promotions'],
  ['promotions/%E0%A4%A', 'Promotions'],
  ['?screen=Nowhere', 'Promotions'],
  ['dining?state=1&params=2', 'The Bar'],
  ['dining/__proto__', 'This menu has gone'],
  ['club?name=%', 'For visitors'],
])('the malformed link "%s" opens a screen with "%s"', async (path, expectedText) => {
  await renderApp({ path });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('with reduced motion, screens fade instead of sliding', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderApp({ path: 'club' });
  const stackItems = screen.root.findAll((element) => element.props.stackAnimation !== undefined);
  const animations = new Set(stackItems.map((element) => element.props.stackAnimation));
  expect([...animations]).toEqual(['fade']);
});
