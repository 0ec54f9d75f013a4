import { HABIT_CATEGORIES, HABIT_TEMPLATE_CATALOG, type HabitCategory } from '@bht/domain/habits';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { useEntities } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import { ListCard, ListRow, Screen, ScreenHeader, Segmented, Tag } from '../../../ui';
import { useCatalog } from '../../catalog';
import { getHabitGlyph } from '../habit-glyphs';
import { t } from '../strings';

const CATEGORY_OPTIONS = HABIT_CATEGORIES.map((value) => ({
  value,
  label: t(`category.${value}`),
}));

export function TemplatesScreen({ profileId }: Routes['HabitTemplates']): ReactNode {
  const { open } = useNavigator();
  const [category, setCategory] = useState<HabitCategory>('movement');
  const templates = useCatalog(HABIT_TEMPLATE_CATALOG).items.filter(
    (template) => template.category === category,
  );
  const addedTemplateIds = useEntities('habit', { profileId }).map(({ templateId }) => templateId);
  return (
    <Screen tone="habit" header={<ScreenHeader title={t('addHabit')} />}>
      <ListCard>
        <ListRow
          icon={PenLine}
          tone="neutral"
          title={t('customHabit')}
          caption={t('customHabitCaption')}
          onPress={() => open('NewHabit', { profileId })}
        />
      </ListCard>
      <Segmented
        label={t('category')}
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      <ListCard>
        {templates.map(({ id, icon, title, description }) => (
          <ListRow
            key={id}
            icon={getHabitGlyph(icon)}
            title={title}
            caption={description}
            value={addedTemplateIds.includes(id) ? <Tag label={t('added')} /> : undefined}
            onPress={() => open('NewHabit', { profileId, templateId: id })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
