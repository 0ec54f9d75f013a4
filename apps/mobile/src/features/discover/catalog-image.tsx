import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../data';
import { Icon, RADIUS, useTheme } from '../../ui';

interface CatalogImageProps {
  /** A path on the server. */
  imageUrl: string | undefined;
  /** Shown until the image loads, and if it cannot. */
  fallbackIcon: LucideIcon;
  style: StyleProp<ViewStyle>;
}

export function CatalogImage({ imageUrl, fallbackIcon, style }: CatalogImageProps): ReactNode {
  const { apiUrl } = useServices();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.tint }, style]}>
      <Icon icon={fallbackIcon} size={32} color="strong" />
      {imageUrl ? (
        <Image
          source={{ uri: apiUrl.replace(/\/$/, '') + imageUrl, cache: 'force-cache' }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
  },
});
