import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ACCOUNT, usePreference } from '../../data';
import {
  AppMark,
  EmptyState,
  ErrorGuard,
  ListCard,
  ListRow,
  ListSection,
  Screen,
  TabHeader,
} from '../../ui';
import { useFeatures, type SettingsRow } from '../feature';
import { t } from './strings';

const SECTIONS: SettingsRow['section'][] = ['family', 'preferences', 'data', 'help', 'account'];

function SettingsSection({ section }: { section: SettingsRow['section'] }): ReactNode {
  const rows = useFeatures()
    .flatMap(({ settingsRows = [] }) => settingsRows)
    .filter((row) => row.section === section);
  return (
    <ListSection title={t(section)}>
      {rows.map(({ id, Component }) => (
        <ErrorGuard key={id}>
          <Component />
        </ErrorGuard>
      ))}
    </ListSection>
  );
}

export function MyScreen(): ReactNode {
  const account = usePreference(ACCOUNT);
  return (
    <Screen header={<TabHeader title={t('my')} />}>
      <ListCard>
        <ListRow
          leading={<AppMark size={40} />}
          title={account?.email ?? t('appleAccount')}
          caption={t('signedIn')}
        />
      </ListCard>
      {SECTIONS.map((section) => (
        <SettingsSection key={section} section={section} />
      ))}
    </Screen>
  );
}

export function MyDefaultDetail(): ReactNode {
  return <EmptyState icon={Settings} title={t('detailTitle')} message={t('detailMessage')} />;
}
