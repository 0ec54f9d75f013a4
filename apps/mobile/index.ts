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
import * as Sentry from '@sentry/react-native';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Compressor from 'react-native-compressor';
import { createAppleSignIn } from './src/adapters/expo-apple-sign-in';
import { createPhotoFiles } from './src/adapters/expo-photo-files';
import { createPhotoPicker } from './src/adapters/expo-photo-picker';
import { createPhotoCompressor } from './src/adapters/photo-compressor';
import { createSentryMonitoring } from './src/adapters/sentry-monitoring';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL at build time');

registerRootComponent(
  createApp({
    ...createChartsPorts(),
    ...createDietPorts(),
    ...createRemindersPorts(),
    ...createTransferPorts(),
    apiUrl,
    appleSignIn: Platform.OS === 'ios' ? createAppleSignIn(AppleAuthentication) : null,
    clock: Date,
    compressPhoto: createPhotoCompressor(Compressor, ImageManipulator, FileSystem),
    database: createSqliteDialect(() => SQLite.openDatabaseAsync('records.db')),
    generateId: createIdGenerator(Crypto),
    haptics: createHaptics(Haptics),
    health: createHealthPlatform(),
    linking: Linking,
    monitoring: createSentryMonitoring(Sentry, process.env.EXPO_PUBLIC_SENTRY_DSN),
    network: createNetwork(NetInfo),
    photoFiles: createPhotoFiles(FileSystem),
    photoPicker: createPhotoPicker(ImagePicker),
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
