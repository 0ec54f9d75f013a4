import { toByteArray } from 'base64-js';
import type { CaptureView } from '../ports/transfer';

// Base64 and not a temporary file, so that no image of health data is left on disk.
export const captureView: CaptureView = async (viewRef) => {
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  return toByteArray(base64);
};
