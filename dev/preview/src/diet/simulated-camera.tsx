import type { CameraLibrary } from '@bht/mobile/src/adapters/expo-barcode-scanner';
import { useEffect } from 'react';
import { Text, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { SimulatedSystem } from '../system/simulated-system';

// expo-camera reports a code again at this interval for as long as it stays in view.
const SCAN_INTERVAL_MS = 500;
const EMPTY_BOUNDS = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };

export interface CameraState {
  /** Empty while no barcode is in front of the camera. */
  barcodeInView: string;
}

/** Stands in for expo-camera, whose browser build downloads its barcode decoder from a CDN. */
export function createSimulatedCamera(
  state: StoreApi<CameraState>,
  system: SimulatedSystem,
): CameraLibrary {
  return {
    Camera: {
      requestCameraPermissionsAsync: () => Promise.resolve({ granted: system.isAllowed('Camera') }),
    },
    CameraView: function SimulatedCameraView({ enableTorch, onBarcodeScanned, style }) {
      const { barcodeInView } = useStore(state);
      useEffect(() => {
        if (barcodeInView === '') return undefined;
        const result = {
          type: 'ean13',
          data: barcodeInView,
          cornerPoints: [],
          bounds: EMPTY_BOUNDS,
        };
        const timer = setInterval(() => onBarcodeScanned?.(result), SCAN_INTERVAL_MS);
        return () => clearInterval(timer);
      }, [barcodeInView, onBarcodeScanned]);

      return (
        <View
          style={[style, { padding: 12, backgroundColor: enableTorch ? '#5A564E' : '#22201C' }]}
        >
          <Text style={{ color: 'white' }}>
            Simulated camera, torch {enableTorch ? 'on' : 'off'}
          </Text>
        </View>
      );
    },
  };
}
