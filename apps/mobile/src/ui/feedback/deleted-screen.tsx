import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Screen } from '../layout/screen';
import { ScreenHeader } from '../layout/screen-header';
import { createTranslator } from '../translator';
import { EmptyState } from './empty-state';

const t = createTranslator({
  title: 'This is gone',
  message: 'It was deleted on this phone or another one.',
});

/** Replaces a pushed screen whose record no longer exists. */
export function DeletedScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen tone="neutral" header={<ScreenHeader title={title} />}>
      <EmptyState icon={Trash} title={t('title')} message={t('message')} />
    </Screen>
  );
}
