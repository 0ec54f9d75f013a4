import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Touchable } from '../buttons/touchable';
import { ToneContext, useTheme } from '../theme/theme';
import { GUTTER, HERO_GRADIENT, RADIUS, type Space } from '../theme/tokens';

interface CardProps extends ViewProps {
  gap?: Space;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
}

export function Card({ gap = 8, onPress, style, ...props }: CardProps): ReactNode {
  const { colors, shadow } = useTheme();
  const cardStyle = [styles.card, { gap, backgroundColor: colors.card, boxShadow: shadow }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

/** The teal gradient. Text and controls inside it take the hero colours. */
export function HeroSurface(props: ViewProps): ReactNode {
  return (
    <ToneContext value="hero">
      <LinearGradient
        {...props}
        colors={HERO_GRADIENT}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
      />
    </ToneContext>
  );
}

export function HeroCard({ gap = 8, style, ...props }: Omit<CardProps, 'onPress'>): ReactNode {
  return <HeroSurface {...props} style={[styles.card, { gap }, style]} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.line }} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props} gap={0} style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderRadius: RADIUS.card },
  listCard: { paddingVertical: 4 },
});
