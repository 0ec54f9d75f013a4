import Camera from 'lucide-react-native/icons/camera';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { startTransition, useState, type ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Button, EmptyState, HEIGHT, IconButton, Screen, ViewBar } from '../../../ui';
import { SelectionHeader, useSelection } from '../../profiles';
import { t } from '../strings';
import { WeekView } from '../week/week-view';
import { DayView } from './day-view';
import { PhotoMealSheet } from './photo-meal-sheet';

const VIEWS = ['day', 'week'] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: t(value) }));

export function DietScreen(): ReactNode {
  const { open } = useNavigator();
  const { profile, day, today, selectDay } = useSelection();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const selectView = (nextView: typeof view): void => startTransition(() => setView(nextView));

  const header = <SelectionHeader title={t('title')} />;
  if (profile.type === 'pet') {
    return (
      <Screen tone="diet" header={header}>
        <EmptyState icon={PawPrint} title={t('petTitle')} message={t('petMessage')} />
      </Screen>
    );
  }

  const owner = { profileId: profile.id, day };
  const footer = (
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
        onPress={() => setIsAddingPhoto(true)}
      />
      <Button grow icon={Plus} label={t('addFood')} onPress={() => open('AddFood', owner)} />
    </>
  );
  return (
    <Screen tone="diet" header={header} footer={footer}>
      <ViewBar
        options={VIEW_OPTIONS}
        value={view}
        onChange={selectView}
        day={day}
        today={today}
        onSelectDay={selectDay}
      />
      {view === 'day' ? (
        <DayView profile={profile} day={day} />
      ) : (
        <WeekView onDayOpened={() => selectView('day')} />
      )}
      {isAddingPhoto && <PhotoMealSheet {...owner} onClose={() => setIsAddingPhoto(false)} />}
    </Screen>
  );
}
