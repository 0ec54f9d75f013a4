import { HABIT_ICONS, resolveHabitIcon } from '@bht/domain/habits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Field, IconBadge, Touchable } from '../../../ui';
import { getHabitGlyph } from '../habit-glyphs';
import { t } from '../strings';

export function IconPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (icon: string) => void;
}): ReactNode {
  const selectedIcon = resolveHabitIcon(value);
  return (
    <Field label={t('icon')}>
      <Card role="radiogroup" aria-label={t('icon')} gap={0} style={styles.grid}>
        {HABIT_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`icon.${icon}`)}
            aria-checked={icon === selectedIcon}
            onPress={() => onChange(icon)}
            style={styles.cell}
          >
            <IconBadge
              icon={getHabitGlyph(icon)}
              fill={icon === selectedIcon ? 'strong' : 'tint'}
            />
          </Touchable>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 4 },
});
