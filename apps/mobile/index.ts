import * as HealthKit from '@kingstinct/react-native-healthkit';
import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import * as BlePlx from 'react-native-ble-plx';
import * as HealthConnect from 'react-native-health-connect';
import { requestAndroidBluetoothPermission } from './src/adapters/android-bluetooth-permission';
import { createBleRadio } from './src/adapters/ble-radio';
import { createHaptics } from './src/adapters/expo-haptics';
import { createSqliteDialect } from './src/adapters/expo-sqlite-dialect';
import { createHealthConnect } from './src/adapters/health-connect';
import { createHealthKit } from './src/adapters/health-kit';
import { createIdGenerator } from './src/adapters/id-generator';
import { createNetwork } from './src/adapters/netinfo-network';
import { createSecrets } from './src/adapters/secure-store-secrets';
import { createApp } from './src/shell/create-app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL at build time');

registerRootComponent(
  createApp({
    apiUrl,
    clock: Date,
    database: createSqliteDialect(() => SQLite.openDatabaseAsync('records.db')),
    generateId: createIdGenerator(Crypto),
    haptics: createHaptics(Haptics),
    health:
      Platform.OS === 'android' ? createHealthConnect(HealthConnect) : createHealthKit(HealthKit),
    linking: Linking,
    network: createNetwork(NetInfo),
    radio: createBleRadio(
      BlePlx,
      async () =>
        Platform.OS !== 'android' ||
        requestAndroidBluetoothPermission(PermissionsAndroid, Platform.Version),
    ),
    secrets: createSecrets(SecureStore),
  }),
);
