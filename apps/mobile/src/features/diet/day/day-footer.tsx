import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Button, HEIGHT, IconButton } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { t } from '../strings';
import { PhotoMealSheet } from './photo-meal-sheet';

export function DayFooter({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const owner = { profileId: profile.id, day };
  // A copy, so that an open sheet keeps its day when midnight passes.
  const [photoOwner, setPhotoOwner] = useState<typeof owner>();
  return (
    <>
      <IconButton
        icon={ScanBarcode}
        fill="tint"
        size={HEIGHT.button}
        label={t('scanBarcode')}
        onPress={() => open('AddFood', { ...owner, startsWithScanner: true })}
      />
      <IconButton
        icon={Camera}
        fill="tint"
        size={HEIGHT.button}
        label={t('addPhotoMeal')}
        onPress={() => setPhotoOwner(owner)}
      />
      <Button grow icon={Plus} label={t('addFood')} onPress={() => open('AddFood', owner)} />
      {photoOwner && <PhotoMealSheet {...photoOwner} onClose={() => setPhotoOwner(undefined)} />}
    </>
  );
}
