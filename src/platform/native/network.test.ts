import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkStatus } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('createNetworkStatus', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);

    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('disables the third-party reachability request', () => {
    createNetworkStatus();
    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });
});
