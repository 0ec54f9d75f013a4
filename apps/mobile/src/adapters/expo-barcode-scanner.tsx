import type { BarcodeSettings, CameraViewProps } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScanner } from '../ports/barcode-scanner';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** The parts of expo-camera that the adapter uses. */
export interface CameraLibrary {
  Camera: { requestCameraPermissionsAsync(): Promise<{ granted: boolean }> };
  CameraView: ComponentType<CameraViewProps>;
}

export function createBarcodeScanner({ Camera, CameraView }: CameraLibrary): BarcodeScanner {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    Viewfinder: ({ isTorchOn, onScan, onError }) => (
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}
