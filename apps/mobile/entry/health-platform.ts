import * as HealthKit from '@kingstinct/react-native-healthkit';
import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnect } from '../src/adapters/health-connect';
import { createHealthKit } from '../src/adapters/health-kit';
import type { HealthPlatform } from '../src/ports/health';

export function createHealthPlatform(): HealthPlatform {
  return Platform.OS === 'android'
    ? createHealthConnect(HealthConnect, applicationId)
    : createHealthKit(HealthKit);
}
