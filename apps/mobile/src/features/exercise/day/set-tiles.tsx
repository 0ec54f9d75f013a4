import { findPersonalBest, type ExerciseEntry, type ExerciseSet } from '@bht/domain/exercise';
import type { DisplayUnit } from '@bht/domain/units';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useCommand } from '../../../data';
import {
  Icon,
  joinCaption,
  RADIUS,
  Row,
  Stat,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
} from '../../../ui';
import { useBestSet } from '../entries/queries';
import { markStep } from '../entries/workout-commands';
import { formatLoad, formatSets } from '../format-exercise';
import { t } from '../strings';

type SetStatus = 'best' | 'done' | 'next' | 'planned';

interface SetTileProps {
  set: ExerciseSet;
  number: number;
  status: SetStatus;
  unit: DisplayUnit;
  onPress: () => void;
}

function SetTile({ set, number, status, unit, onPress }: SetTileProps): ReactNode {
  const { colors } = useTheme();
  const doneStyle = { backgroundColor: colors.tint, borderColor: colors.tint };
  const statusStyles: Record<SetStatus, ViewStyle> = {
    best: { ...doneStyle, borderColor: colors.glow },
    done: doneStyle,
    next: { borderColor: colors.strong },
    planned: { borderColor: colors.line, borderStyle: 'dashed' },
  };
  const color = status === 'planned' ? 'muted' : 'strong';
  const load = formatLoad(set.weightKg, unit);
  return (
    <Touchable
      role="checkbox"
      aria-checked={!set.planned}
      aria-label={joinCaption(
        t('setLabel', { number }),
        formatSets([set], unit),
        status === 'best' && t('personalBest'),
      )}
      onPress={onPress}
      style={[styles.tile, statusStyles[status]]}
    >
      <Row gap={2}>
        {!set.planned && <Icon icon={status === 'best' ? Trophy : Check} size={12} color={color} />}
        <Text variant="smallLabel" color={color} maxFontSizeMultiplier={1.3}>
          {t(status)}
        </Text>
      </Row>
      <Stat
        variant="heading"
        color={status === 'planned' ? 'muted' : 'ink'}
        parts={[{ text: String(set.reps), symbol: t('repUnit', { count: set.reps }) }]}
      />
      {load ? (
        <Text variant="caption" color={color} align="center">
          {load}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function SetTiles({ entry, unit }: { entry: ExerciseEntry; unit: DisplayUnit }): ReactNode {
  const { id: entryId, profileId, defId, day, sets } = entry;
  const mark = useCommand(markStep, { allowsConcurrentRuns: true });
  const personalBest = findPersonalBest(entry, useBestSet({ profileId, defId, to: day }, entryId));
  const hasLargeText = useHasLargeText();
  const nextSet = sets.find(({ planned }) => planned);

  function getStatus(set: ExerciseSet): SetStatus {
    if (set.planned) return set === nextSet ? 'next' : 'planned';
    return set === personalBest ? 'best' : 'done';
  }

  return (
    <Row wrap align="stretch" style={styles.grid}>
      {sets.map((set, index) => (
        <View key={set.id} style={hasLargeText ? styles.wideCell : styles.cell}>
          <SetTile
            set={set}
            number={index + 1}
            status={getStatus(set)}
            unit={unit}
            onPress={() => mark.run({ entryId, setId: set.id, isDone: Boolean(set.planned) })}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -3 },
  cell: { width: '25%', minWidth: 80, maxWidth: 120, padding: 3 },
  wideCell: { width: '50%', padding: 3 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: RADIUS.tile,
  },
});
