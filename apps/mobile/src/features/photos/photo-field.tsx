import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommand } from '../../data';
import { Button, Field, IconButton, Notice, Row } from '../../ui';
import { addPhoto } from './commands';
import { Photo } from './photo';
import { useDeniedSources } from './queries';
import { t } from './strings';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface PhotoFieldProps {
  label: string;
  /** Media ids. Store them in the entity's `mediaField`; saving the record queues the upload. */
  value: string[];
  onChange: (mediaIds: string[]) => void;
  maxCount?: number;
}

export function PhotoField({ label, value, onChange, maxCount = 1 }: PhotoFieldProps): ReactNode {
  const { deniedSources, refresh } = useDeniedSources();
  const openSettings = useCommand(({ linking }) => linking.openSettings());
  const add = useCommand(addPhoto, {
    showsErrorInline: true,
    onSuccess: (mediaId) => (mediaId ? onChange([...value, mediaId]) : refresh()),
  });
  const hasRoom = value.length < maxCount;
  const offeredSources = SOURCES.filter(({ source }) => hasRoom && !deniedSources.includes(source));

  return (
    <Field label={label} error={add.error ? t('unreadable') : undefined}>
      <Row wrap gap={8}>
        {value.map((mediaId, index) => (
          <View key={mediaId}>
            <Photo mediaId={mediaId} label={t('photoNumber', { number: index + 1 })} height={88} />
            <View style={{ position: 'absolute', top: -4, right: -4 }}>
              <IconButton
                icon={X}
                size={28}
                label={t('removePhoto', { number: index + 1 })}
                onPress={() => onChange(value.toSpliced(index, 1))}
              />
            </View>
          </View>
        ))}
        {offeredSources.map(({ source, icon }) => (
          <Button
            key={source}
            compact
            variant="tint"
            icon={icon}
            label={t(source)}
            disabled={add.isPending}
            onPress={() => add.run(source)}
          />
        ))}
      </Row>
      {hasRoom && deniedSources.length > 0 && (
        <Notice
          message={deniedSources.map((source) => t(`denied.${source}`)).join(' ')}
          action={
            <Button
              compact
              variant="plain"
              tone="neutral"
              label={t('settings')}
              onPress={openSettings.run}
            />
          }
        />
      )}
    </Field>
  );
}
