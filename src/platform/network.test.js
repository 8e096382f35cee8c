import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test.each([
  ['a network without internet access', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown state', { isConnected: null, isInternetReachable: null }, true],
  ['no network', { isConnected: false, isInternetReachable: false }, false],
])('reads %s', async (_description, state, expectedIsOnline) => {
  NetInfo.refresh.mockResolvedValue(state);

  expect(await createNetwork().isOnline()).toBe(expectedIsOnline);
});

test('notifies a subscriber only when the connection changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isConnected of [true, true, false, false, true]) emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test("disables NetInfo's requests to a third-party host", () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
