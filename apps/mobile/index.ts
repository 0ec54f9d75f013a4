import * as HealthKit from '@kingstinct/react-native-healthkit';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { registerRootComponent } from 'expo';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as Application from 'expo-application';
import * as Camera from 'expo-camera';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as SQLite from 'expo-sqlite';
import { Alert, Linking, PermissionsAndroid, Platform } from 'react-native';
import * as BlePlx from 'react-native-ble-plx';
import * as Compressor from 'react-native-compressor';
import * as HealthConnect from 'react-native-health-connect';
import { requestAndroidBluetoothPermission } from './src/adapters/android-bluetooth-permission';
import { createBleRadio } from './src/adapters/ble-radio';
import { createAppleSignIn } from './src/adapters/expo-apple-sign-in';
import { createBarcodeScanner } from './src/adapters/expo-barcode-scanner';
import { createFilePicker } from './src/adapters/expo-file-picker';
import { createHaptics } from './src/adapters/expo-haptics';
import { createPhotoFiles } from './src/adapters/expo-photo-files';
import { createPhotoPicker } from './src/adapters/expo-photo-picker';
import { createReminders } from './src/adapters/expo-reminders';
import { createSharing } from './src/adapters/expo-sharing';
import { createSqliteDialect } from './src/adapters/expo-sqlite-dialect';
import { getFoodTableUri } from './src/adapters/food-table-asset';
import { createHealthConnect } from './src/adapters/health-connect';
import { createHealthKit } from './src/adapters/health-kit';
import { createIdGenerator } from './src/adapters/id-generator';
import { createNetwork } from './src/adapters/netinfo-network';
import { createOpenFoodFactsLookup } from './src/adapters/open-food-facts-lookup';
import { createPhotoCompressor } from './src/adapters/photo-compressor';
import { createSecrets } from './src/adapters/secure-store-secrets';
import { createSentryMonitoring } from './src/adapters/sentry-monitoring';
import { createFoodTable } from './src/adapters/sqlite-food-table';
import { captureView } from './src/adapters/view-shot-capture';
import { createApp } from './src/shell/create-app';
import { t } from './src/shell/strings';

const ANDROID_10_API_LEVEL = 29;

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL at build time');

const platform = Platform.OS === 'android' ? 'android' : 'ios';

// The table is read-only, so it is opened in memory and an app update leaves no stale copy.
async function openFoodDatabase(): Promise<SQLite.SQLiteDatabase> {
  return SQLite.deserializeDatabaseAsync(
    await new FileSystem.File(await getFoodTableUri()).bytes(),
  );
}

function getUserAgent(): string {
  const product = `BodyHealthTracker/${Application.nativeApplicationVersion ?? 'unknown'}`;
  const contactEmail = process.env.EXPO_PUBLIC_CONTACT_EMAIL;
  return contactEmail ? `${product} (${contactEmail})` : product;
}

registerRootComponent(
  createApp({
    apiUrl,
    appleSignIn: platform === 'ios' ? createAppleSignIn(AppleAuthentication) : null,
    barcodeScanner: createBarcodeScanner(Camera),
    captureView,
    clock: Date,
    compressPhoto: createPhotoCompressor(Compressor, ImageManipulator, FileSystem),
    database: createSqliteDialect(() => SQLite.openDatabaseAsync('records.db')),
    foodTable: createFoodTable(createSqliteDialect(openFoodDatabase)),
    generateId: createIdGenerator(Crypto),
    haptics: createHaptics(Haptics),
    health:
      platform === 'android'
        ? createHealthConnect(HealthConnect, Application.applicationId)
        : createHealthKit(HealthKit),
    linking: Linking,
    loadChartRenderer: async () =>
      (await import('@wuba/react-native-echarts/svgChart')).SVGRenderer,
    monitoring: createSentryMonitoring(Sentry, process.env.EXPO_PUBLIC_SENTRY_DSN),
    network: createNetwork(NetInfo),
    onlineFoodLookup: createOpenFoodFactsLookup({
      baseUrl: 'https://world.openfoodfacts.org',
      userAgent: getUserAgent(),
      fetch,
    }),
    photoFiles: createPhotoFiles(FileSystem),
    photoPicker: createPhotoPicker(ImagePicker, {
      cameraNeedsStorage: Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL,
    }),
    pickFile: createFilePicker(DocumentPicker, FileSystem),
    radio: createBleRadio(
      BlePlx,
      async () =>
        Platform.OS !== 'android' ||
        requestAndroidBluetoothPermission({ Alert, PermissionsAndroid }, Platform.Version),
    ),
    reminders: createReminders(Notifications, { platform, channelName: t('reminderChannel') }),
    secrets: createSecrets(SecureStore),
    sharing: createSharing(Sharing, FileSystem),
  }),
);
