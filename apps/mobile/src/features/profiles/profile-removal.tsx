import { isSameName, type Profile } from '@bht/domain/profiles';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../data';
import { Button, ListCard, ListRow, Sheet, showToast, Text, TextField } from '../../ui';
import { archiveProfile, deleteProfile } from './commands';
import { useRestoreProfile } from './profile-limit';
import { useActiveProfiles } from './queries';
import { t } from './strings';

interface RemovalProps {
  profile: Profile;
  onRemoved: () => void;
}

function DeleteProfileSheet({
  profile: { id, name },
  onRemoved,
  onClose,
}: RemovalProps & { onClose: () => void }): ReactNode {
  const [typedName, setTypedName] = useState('');
  const remove = useCommand(deleteProfile, {
    onSuccess() {
      showToast(t('deleted', { name }));
      onClose();
      onRemoved();
    },
  });
  return (
    <Sheet
      title={t('deleteTitle', { name })}
      tone="danger"
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('deleteForGood')}
          disabled={!isSameName(typedName, name)}
          onPress={() => remove.run(id)}
        />
      }
    >
      <Text color="muted">{t('deleteWarning')}</Text>
      <TextField
        autoFocus
        autoCorrect={false}
        label={t('typeName', { name })}
        value={typedName}
        onChange={setTypedName}
      />
    </Sheet>
  );
}

export function ProfileRemovalRows({ profile, onRemoved }: RemovalProps): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  const canArchive = useActiveProfiles().length > 1 && !profile.archived;
  const restore = useRestoreProfile();
  const archive = useCommand(archiveProfile, {
    onSuccess() {
      showToast(t('archivedToast', { name: profile.name }), {
        onUndo: () => restore.run(profile.id),
      });
      onRemoved();
    },
  });
  return (
    <>
      <ListCard>
        {canArchive && (
          <ListRow
            icon={Archive}
            tone="neutral"
            title={t('archive')}
            caption={t('archiveCaption')}
            onPress={() => archive.run(profile.id)}
          />
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('delete')}
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && (
        <DeleteProfileSheet
          profile={profile}
          onRemoved={onRemoved}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
