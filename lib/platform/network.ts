import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

export const isOnline = async (): Promise<boolean> => (await NetInfo.fetch()).isConnected !== false;
