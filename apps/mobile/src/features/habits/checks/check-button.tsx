import type { Habit } from '@bht/domain/habits';
import type { Day } from '@bht/domain/time';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HEIGHT, Row, Touchable, useTheme, useWindowLayout } from '../../../ui';
import { useSelection } from '../../profiles';
import { t } from '../strings';
import { CheckMark } from './check-mark';
import { useCheckActions } from './use-check-actions';

interface CheckButtonProps {
  habit: Habit;
  day: Day;
  isDone: boolean;
}

/** Not a toggle: Undo is a separate button, so that a second tap never loses a check. */
export function CheckButton({ habit: { id, title }, day, isDone }: CheckButtonProps): ReactNode {
  const { today } = useSelection();
  const { colors } = useTheme();
  const { checkHabits, undoChecks } = useCheckActions();
  const { shouldStackCards } = useWindowLayout();
  const habitIds = [id];
  return (
    <Row style={shouldStackCards && styles.stacked}>
      {isDone && day === today && (
        <Button
          compact
          variant="plain"
          label={t('undo')}
          accessibleName={t('undoCheck', { title })}
          onPress={() => undoChecks({ habitIds, day, checkedOn: day })}
        />
      )}
      <Touchable
        aria-label={t(isDone ? 'isDone' : 'check', { title })}
        onPress={() => checkHabits(day === today ? { habitIds } : { habitIds, day })}
      >
        <CheckMark state={isDone ? 'done' : 'open'} size={HEIGHT.touchTarget}>
          <Check size={22} color={colors.line} />
        </CheckMark>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Anchored to the top right, so that Undo never appears where the check button was.
  stacked: {
    flexDirection: 'column-reverse',
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    paddingTop: 8,
  },
});
