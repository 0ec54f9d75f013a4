import { countSteps, SET_COUNT_RANGE, type ExerciseEntry } from '@bht/domain/exercise';
import type { DisplayUnit } from '@bht/domain/units';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '../../../data';
import { useNavigator } from '../../../navigation';
import {
  Button,
  Card,
  HEIGHT,
  Icon,
  IconButton,
  joinCaption,
  Row,
  Text,
  Touchable,
} from '../../../ui';
import { markStep, repeatLastSet } from '../entries/workout-commands';
import { formatDuration, formatJumps, formatTotals } from '../format-exercise';
import { t } from '../strings';
import { SetTiles } from './set-tiles';

function describeEntry(entry: ExerciseEntry): string {
  const { doneCount, totalCount } = countSteps([entry]);
  const totals = doneCount > 0 && formatTotals([entry]);
  if (entry.sets.length > 0) {
    const needsLoad =
      entry.tracking === 'weight' && entry.sets.some(({ weightKg }) => weightKg === undefined);
    return joinCaption(
      t('setProgress', { doneCount, count: totalCount }),
      totals,
      needsLoad && t('addLoadHint'),
    );
  }
  if (totals) return joinCaption(formatJumps(entry), totals);
  return joinCaption(formatDuration(entry.durationSec ?? 0), t('planned'));
}

export function EntryCard({ entry, unit }: { entry: ExerciseEntry; unit: DisplayUnit }): ReactNode {
  const { open } = useNavigator();
  const { id: entryId, name, sets, planned = false } = entry;
  const mark = useCommand(markStep);
  const addSet = useCommand(repeatLastSet, { allowsConcurrentRuns: true });
  return (
    <Card role="group" aria-label={name}>
      <Row wrap gap={8}>
        <Touchable
          accessibilityHint={t('editNamed', { name })}
          onPress={() => open('ExerciseEntry', { entryId })}
          style={styles.title}
        >
          <Row gap={6}>
            <Text variant="row">{name}</Text>
            <Icon icon={Pencil} size={13} color="muted" />
          </Row>
          <Text variant="caption" color="muted">
            {describeEntry(entry)}
          </Text>
        </Touchable>
        {sets.length > 0 ? (
          <IconButton
            icon={Plus}
            fill="tint"
            size={36}
            label={t('addSetTo', { name })}
            disabled={sets.length >= SET_COUNT_RANGE.max}
            onPress={() => addSet.run(entryId)}
          />
        ) : (
          <Button
            compact
            variant={planned ? 'outline' : 'tint'}
            icon={planned ? undefined : Check}
            label={t(planned ? 'markDone' : 'done')}
            onPress={() => mark.run({ entryId, isDone: planned })}
          />
        )}
      </Row>
      {sets.length > 0 && <SetTiles entry={entry} unit={unit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 120, minHeight: HEIGHT.touchTarget, justifyContent: 'center' },
});
