import NetInfo from '@react-native-community/netinfo';

// The reachability probe would contact a third party. Failed requests reveal a dead connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `subscribe(listener)` reports `isOnline`, unknown counting as online, and returns a cleanup. */
export const network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
