import { CSV_KINDS, type ImportSource, type RowNotice } from '@bht/domain/transfer';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../data';
import {
  Button,
  Column,
  formatDayRange,
  joinCaption,
  ListRow,
  ListSection,
  Notice,
  Text,
} from '../../../ui';
import { listNames } from '../format-transfer';
import { getKindDisplay } from '../kind-display';
import { t } from '../strings';
import { describeNotice, getMessage } from './messages';
import type { ImportOutcome } from './preview-import';

const INITIAL_NOTICE_COUNT = 3;
const NOTICES_PER_PAGE = 50;
const MAX_UNREAD_NAME_COUNT = 12;

function NoticeList({
  title,
  notices,
  namesFiles,
}: {
  title: string;
  notices: RowNotice[];
  namesFiles: boolean;
}): ReactNode {
  const [shownCount, setShownCount] = useState(INITIAL_NOTICE_COUNT);
  return (
    <ListSection title={title}>
      {notices.slice(0, shownCount).map((notice, index) => (
        <Column key={index} style={{ paddingVertical: 8 }}>
          <Text variant="smallLabel" color="muted">
            {joinCaption(
              getMessage('row', { number: notice.rowNumber }),
              namesFiles ? notice.fileName : undefined,
            )}
          </Text>
          <Text>{describeNotice(notice)}</Text>
        </Column>
      ))}
      {notices.length > shownCount && (
        <Button
          compact
          variant="plain"
          label={t('showMore')}
          onPress={() => setShownCount(shownCount + NOTICES_PER_PAGE)}
        />
      )}
    </ListSection>
  );
}

function UnreadNames({
  label,
  names,
}: {
  label: 'unreadColumns' | 'unreadFiles';
  names: string[];
}): ReactNode {
  if (names.length === 0) return null;
  return (
    <Text variant="caption" color="muted" style={{ paddingHorizontal: 4 }}>
      {t(label, { names: listNames(names, MAX_UNREAD_NAME_COUNT) })}
    </Text>
  );
}

export function OutcomeSummary({
  outcome: { range, newCounts, knownCount, skipped, adjusted },
  unreadHeadings,
  source,
}: {
  outcome: ImportOutcome;
  unreadHeadings: string[];
  source: ImportSource;
}): ReactNode {
  const today = useToday();
  const namesFiles = source.tables.length > 1;
  return (
    <>
      {range ? (
        <ListSection title={formatDayRange(range, today)}>
          {CSV_KINDS.filter((kind) => newCounts.has(kind)).map((kind) => (
            <ListRow
              key={kind}
              {...getKindDisplay(kind)}
              caption={t('recordCount', { count: newCounts.get(kind) ?? 0 })}
            />
          ))}
          {knownCount > 0 && (
            <ListRow
              icon={Check}
              tone="neutral"
              title={t('alreadyHere')}
              caption={t('recordCount', { count: knownCount })}
            />
          )}
        </ListSection>
      ) : (
        <Notice message={getMessage('noRows')} />
      )}
      <NoticeList
        title={t('skippedRows', { count: skipped.length })}
        notices={skipped}
        namesFiles={namesFiles}
      />
      <NoticeList
        title={t('adjustedRows', { count: adjusted.length })}
        notices={adjusted}
        namesFiles={namesFiles}
      />
      <UnreadNames label="unreadColumns" names={unreadHeadings} />
      <UnreadNames label="unreadFiles" names={source.unreadFileNames} />
    </>
  );
}
