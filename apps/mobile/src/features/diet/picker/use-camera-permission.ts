import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useCommand, useServices } from '../../../data';

interface CameraPermission {
  status: 'requesting' | 'granted' | 'denied' | 'failed';
  /** Opens Settings, and asks again when the user comes back. */
  openSettings: () => void;
}

/** Asks on mount. */
export function useCameraPermission(): CameraPermission {
  const { barcodeScanner } = useServices();
  const [status, setStatus] = useState<CameraPermission['status']>('requesting');
  const [isInSettings, setIsInSettings] = useState(false);
  const openSettings = useCommand(({ linking }) => linking.openSettings(), {
    onSuccess: () => setIsInSettings(true),
  });

  useEffect(() => {
    if (!isInSettings) {
      barcodeScanner.requestPermission().then(
        (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('failed'),
      );
      return;
    }
    // Only once: on Android a request itself leaves and re-enters the foreground.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setIsInSettings(false);
    });
    return () => subscription.remove();
  }, [barcodeScanner, isInSettings]);

  return { status, openSettings: openSettings.run };
}
