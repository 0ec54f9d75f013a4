import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import * as BlePlx from 'react-native-ble-plx';
import { requestAndroidBluetoothPermission } from './src/adapters/android-bluetooth-permission';
import { createBleRadio } from './src/adapters/ble-radio';
import { createHaptics } from './src/adapters/expo-haptics';
import { createSqliteDialect } from './src/adapters/expo-sqlite-dialect';
import { createIdGenerator } from './src/adapters/id-generator';
import { createNetwork } from './src/adapters/netinfo-network';
import { createSecrets } from './src/adapters/secure-store-secrets';
import { createApp } from './src/shell/create-app';
import * as FileSystem from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { createSharing } from './src/adapters/expo-sharing';
import { createChartsPorts } from './entry/charts-ports';
import { createDietPorts } from './entry/diet-ports';
import { createRemindersPorts } from './entry/reminders-ports';
import { createTransferPorts } from './entry/transfer-ports';
import { createHealthPlatform } from './entry/health-platform';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL at build time');

registerRootComponent(
  createApp({
    ...createChartsPorts(),
    ...createDietPorts(),
    ...createRemindersPorts(),
    ...createTransferPorts(),
    apiUrl,
    clock: Date,
    database: createSqliteDialect(() => SQLite.openDatabaseAsync('records.db')),
    generateId: createIdGenerator(Crypto),
    haptics: createHaptics(Haptics),
    health: createHealthPlatform(),
    linking: Linking,
    network: createNetwork(NetInfo),
    radio: createBleRadio(
      BlePlx,
      async () =>
        Platform.OS !== 'android' ||
        requestAndroidBluetoothPermission(PermissionsAndroid, Platform.Version),
    ),
    secrets: createSecrets(SecureStore),
    sharing: createSharing(Sharing, FileSystem),
  }),
);
