import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Billing } from './billing/billing';
import { openBilling } from './billing/openBilling';
import { deviceClock, type Clock } from './clock';
import { localDiagnostics, type Diagnostics } from './diagnostics';
import { deviceFiles } from './files/deviceFiles';
import type { Files } from './files/files';
import type { KeyValueStore } from './keyValueStore';
import { isOnline } from './network';
import { withStorageLock } from './storageLock';

/** Everything outside the app, handed to the store at start. */
export type Services = {
  storage: KeyValueStore;
  clock: Clock;
  diagnostics: Diagnostics;
  newId(): string;
  withStorageLock: typeof withStorageLock;
  isOnline(): Promise<boolean>;
  /** Billing and files are opened on first use, which keeps their libraries out of launch. */
  openBilling(cachedPro: boolean): Billing | null;
  openFiles(): Files;
};

export const deviceServices = (): Services => ({
  storage: AsyncStorage,
  clock: deviceClock,
  diagnostics: localDiagnostics(),
  newId: () => randomUUID(),
  isOnline: () => isOnline(),
  withStorageLock,
  openBilling,
  openFiles: () => deviceFiles,
});
