import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { AVATAR_COLORS, FONTS, RADIUS } from '../theme/tokens';

interface AvatarProps {
  name: string;
  photoUri?: string | null;
  size?: number;
}

export function Avatar({ name, photoUri, size = 44 }: AvatarProps): ReactNode {
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.38 }]}>
        {initial}
      </Text>
      {photoUri ? <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: AVATAR_COLORS.background,
  },
  initial: { fontFamily: FONTS.bold, color: AVATAR_COLORS.text },
});
