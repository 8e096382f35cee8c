import { AppState } from 'react-native';
import { appState } from './appState.js';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the status %s as isForeground %s', (status, expectedIsForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(status);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});

test('removes the native subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);

  appState.subscribe(jest.fn())();

  expect(subscription.remove).toHaveBeenCalled();
});
