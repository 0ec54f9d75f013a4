import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { startTransition, useDeferredValue, useState, type ReactNode } from 'react';
import { useStoreQuery } from '../../../data';
import { Button, EmptyState, formatTimestamp, SearchField, Text } from '../../../ui';
import { useSelection } from '../../profiles';
import { searchMemos } from '../load-moods';
import { t } from '../strings';
import { EntryCard } from './entry-card';

const PAGE_SIZE = 20;

export function MemosView(): ReactNode {
  const { profile, today } = useSelection();
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search = { profileId: profile.id, query: useDeferredValue(text.trim()), limit };
  const { entries, matchCount } = useStoreQuery({
    key: ['memoSearch', search],
    topics: ['emotionEntry'],
    load: (store) => searchMemos(store, search),
  });
  const emptyReason = search.query === '' ? 'noMemos' : 'noMatch';

  return (
    <>
      <SearchField label={t('searchMemos')} value={text} onChange={setText} />
      {matchCount === 0 ? (
        <EmptyState
          icon={NotebookPen}
          title={t(`${emptyReason}Title`)}
          message={t(`${emptyReason}Message`)}
        />
      ) : (
        <Text variant="caption" color="muted" style={{ paddingHorizontal: 4 }}>
          {t('memoCount', { count: matchCount })}
        </Text>
      )}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} timeText={formatTimestamp(entry.at, today)} />
      ))}
      {matchCount > entries.length && (
        <Button
          variant="tint"
          label={t('showMore')}
          onPress={() => startTransition(() => setLimit(limit + PAGE_SIZE))}
        />
      )}
    </>
  );
}
