import { isEqual } from 'es-toolkit/predicate';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data';
import { ListPaneContext, useNavigator } from '../../navigation';
import {
  Column,
  formatFullDay,
  formatTime,
  Icon,
  IconBadge,
  RADIUS,
  Stat,
  Text,
  Touchable,
  useTheme,
  useWindowLayout,
} from '../../ui';
import { t } from './strings';
import type { TimelineItem } from './timeline-page';
import { useTimelineSource } from './timeline-sources';

interface TimelineRowProps {
  item: TimelineItem;
  /** Only this phone has the record's latest version. */
  isPending: boolean;
  onOpenMenu: (item: TimelineItem) => void;
}

function EntryButton({ item, isPending, onOpenMenu }: TimelineRowProps): ReactNode {
  const { open } = useNavigator();
  const source = useTimelineSource(item.kind);
  const { colors } = useTheme(source?.tone);
  const { shouldStackCards } = useWindowLayout();
  const detailRoute = use(ListPaneContext)?.detailRoute;
  const isShown = isEqual([detailRoute?.name, detailRoute?.params], item.target);
  const [clockText, meridiem] = item.timestamp ? formatTime(item.timestamp).split(' ') : [];
  const value = <Stat variant="row" parts={item.value} />;
  return (
    <Touchable
      onPress={() => open(...item.target)}
      onLongPress={() => onOpenMenu(item)}
      accessibilityActions={[{ name: 'longpress', label: t('optionsFor', { title: item.title }) }]}
      onAccessibilityAction={() => onOpenMenu(item)}
      style={[styles.button, isShown && { backgroundColor: colors.tint }]}
    >
      <Column align="flex-end" style={styles.time}>
        <Text variant="smallLabel" maxFontSizeMultiplier={1.2}>
          {clockText}
        </Text>
        <Text variant="micro" color="muted" maxFontSizeMultiplier={1.2}>
          {meridiem}
        </Text>
      </Column>
      <Column align="center" style={styles.rail}>
        <View style={[styles.railLine, !item.isFirstOfDay && { backgroundColor: colors.line }]} />
        {source && (
          <IconBadge
            icon={source.icon}
            tone={source.tone}
            size={34}
            shape="circle"
            fill={isShown ? 'strong' : 'tint'}
          />
        )}
        <View style={[styles.railLine, !item.isLastOfDay && { backgroundColor: colors.line }]} />
      </Column>
      <Column grow style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        {item.caption ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {item.caption}
          </Text>
        ) : null}
        {shouldStackCards && value}
      </Column>
      {!shouldStackCards && value}
      {isPending && (
        <View role="img" aria-label={t('pending')}>
          <Icon icon={CloudUpload} size={16} color="muted" />
        </View>
      )}
    </Touchable>
  );
}

/** One slice of its day's card, so that the list can recycle single rows. */
export const TimelineRow = memo(function TimelineRow({
  item,
  ...buttonProps
}: TimelineRowProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  return (
    <>
      {item.isFirstOfDay && (
        <Text role="heading" variant="row" style={styles.heading}>
          {formatFullDay(item.day, today)}
        </Text>
      )}
      <View
        style={[
          styles.slice,
          { backgroundColor: colors.card },
          item.isFirstOfDay && styles.firstSlice,
          item.isLastOfDay && styles.lastSlice,
        ]}
      >
        <EntryButton item={item} {...buttonProps} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: 12, paddingBottom: 8, paddingLeft: 4 },
  slice: { paddingHorizontal: 6 },
  firstSlice: {
    paddingTop: 6,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSlice: {
    paddingBottom: 6,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingRight: 10,
    borderRadius: RADIUS.tile,
  },
  time: { minWidth: 40 },
  rail: { alignSelf: 'stretch' },
  railLine: { flex: 1, width: 1 },
  text: { paddingVertical: 8 },
});
