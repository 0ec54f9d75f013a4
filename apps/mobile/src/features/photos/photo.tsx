import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { Icon, RADIUS, useTheme } from '../../ui';
import { usePhotoUri } from './queries';
import { t } from './strings';

interface PhotoProps {
  mediaId: string;
  /** The accessible name. */
  label: string;
  height: number;
  /** Defaults to `height`. */
  width?: DimensionValue;
}

export function Photo({ mediaId, label, height, width = height }: PhotoProps): ReactNode {
  const { colors } = useTheme();
  const uri = usePhotoUri(mediaId);
  return (
    <View
      accessible
      role="img"
      aria-label={uri ? label : t('unavailable', { label })}
      style={[styles.frame, { width, height, backgroundColor: colors.sunk }]}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={ImageIcon} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.icon,
  },
});
