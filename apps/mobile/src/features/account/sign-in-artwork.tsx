import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ruler from 'lucide-react-native/icons/ruler';
import Smile from 'lucide-react-native/icons/smile';
import Sprout from 'lucide-react-native/icons/sprout';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark, IconBadge, RADIUS, useTheme } from '../../ui';

const RING_RADIUS = 116;

// Clockwise from three o'clock.
const BADGES = [
  { tone: 'exercise', icon: Dumbbell },
  { tone: 'diet', icon: Utensils },
  { tone: 'mood', icon: Smile },
  { tone: 'habit', icon: Sprout },
  { tone: 'body', icon: Weight },
  { tone: 'girth', icon: Ruler },
] as const;

export function SignInArtwork(): ReactNode {
  const { colors, shadow } = useTheme();
  const surface = { backgroundColor: colors.card, boxShadow: shadow };
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={[styles.ring, { borderColor: colors.line }]} />
      <View style={[styles.center, surface]}>
        <AppMark size={92} />
      </View>
      {BADGES.map(({ tone, icon }, index) => {
        const angle = (index * 2 * Math.PI) / BADGES.length;
        const transform = [
          { translateX: RING_RADIUS * Math.cos(angle) },
          { translateY: RING_RADIUS * Math.sin(angle) },
        ];
        return (
          <View key={tone} style={[styles.badge, surface, { transform }]}>
            <IconBadge icon={icon} tone={tone} size={48} shape="circle" />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 2 * RING_RADIUS + 40, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderRadius: RING_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  center: { padding: 32, borderRadius: RADIUS.full },
  badge: { position: 'absolute', padding: 3, borderRadius: RADIUS.full },
});
