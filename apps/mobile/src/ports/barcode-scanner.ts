import type { ComponentType } from 'react';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onScan: (code: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface BarcodeScanner {
  /** Asks the user if they have not answered yet. Resolves to false if the camera is denied. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the camera's picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
