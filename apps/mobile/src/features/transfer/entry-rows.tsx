import Archive from 'lucide-react-native/icons/archive';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Button, IconButton, ListRow } from '../../ui';
import type { HomeCardProps } from '../feature';
import { useSelection } from '../profiles';
import { t } from './strings';

export function ShareDayButton({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  return (
    <Button
      variant="plain"
      icon={Share}
      label={t('shareThisDay')}
      onPress={() => open('Share', { profileId: profile.id, day })}
    />
  );
}

export function ShareIconButton({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  return (
    <IconButton
      icon={Share}
      label={t('share')}
      onPress={() => open('Share', { profileId: profile.id, day })}
    />
  );
}

export function ShareRow(): ReactNode {
  const { open } = useNavigator();
  const { profile, day } = useSelection();
  return (
    <ListRow
      icon={Share}
      title={t('shareDay')}
      caption={t('shareCaption')}
      onPress={() => open('Share', { profileId: profile.id, day })}
    />
  );
}

export function ExportRow(): ReactNode {
  const { open } = useNavigator();
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={t('export')}
      caption={t('exportCaption')}
      onPress={() => open('Export')}
    />
  );
}

export function BackupRow(): ReactNode {
  const { open } = useNavigator();
  return (
    <ListRow
      icon={Archive}
      title={t('backup')}
      caption={t('backupCaption')}
      onPress={() => open('Backup')}
    />
  );
}

export function ImportRow(): ReactNode {
  const { open } = useNavigator();
  return (
    <ListRow
      icon={FileInput}
      title={t('import')}
      caption={t('importCaption')}
      onPress={() => open('Import')}
    />
  );
}
