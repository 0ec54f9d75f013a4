import { parseBarcode } from '@bht/domain/diet';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data';
import { Button, IconButton, Notice, RADIUS, useTheme } from '../../../ui';
import { t } from '../strings';
import { useCameraPermission } from './use-camera-permission';

/** The viewfinder with its torch, or an explanation of why it is hidden. `onBarcode` fires once. */
export function CameraPane({ onBarcode }: { onBarcode: (barcode: string) => void }): ReactNode {
  const { barcodeScanner, haptics } = useServices();
  const { colors } = useTheme();
  const { status, openSettings } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasScannedRef = useRef(false);

  function handleScan(code: string): void {
    // A misread fails its check digit, and the camera simply keeps looking.
    const barcode = parseBarcode(code);
    if (!barcode || hasScannedRef.current) return;
    hasScannedRef.current = true;
    haptics.playSuccess();
    onBarcode(barcode);
  }

  if (status === 'failed' || hasCameraFailed)
    return <Notice icon={CameraOff} message={t('cameraFailed')} />;
  if (status === 'denied') {
    const action = (
      <Button compact variant="plain" tone="neutral" label={t('settings')} onPress={openSettings} />
    );
    return <Notice icon={CameraOff} message={t('cameraDenied')} action={action} />;
  }

  return (
    <View style={[styles.pane, { backgroundColor: colors.sunk }]}>
      {status === 'granted' && (
        <barcodeScanner.Viewfinder
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setHasCameraFailed(true)}
        />
      )}
      <View style={[styles.guide, { borderColor: colors.glow }]} />
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
  },
  guide: { width: '72%', height: 116, borderWidth: 3, borderRadius: RADIUS.tile },
  torch: { position: 'absolute', right: 8, bottom: 8 },
});
