import type { Entity } from '@bht/domain/entities';
import type { ImportSource } from '@bht/domain/transfer';
import { uniq } from 'es-toolkit/array';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import {
  Button,
  Column,
  IconButton,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  ScreenHeader,
} from '../../../ui';
import { t } from '../strings';
import { useProgress } from '../use-progress';
import { ColumnPicker } from './column-picker';
import { commitImport } from './commands';
import { FormatQuestion } from './format-question';
import { MoodQuestions } from './mood-questions';
import { OutcomeSummary } from './outcome-summary';
import { PersonQuestion } from './person-question';
import type { ImportChoices, ImportOutcome } from './preview-import';
import { useImportPreview } from './use-import-preview';
import { useTransactionGuard } from './use-transaction-guard';

interface PreviewScreenProps {
  fileName: string;
  source: ImportSource;
  onImported: (batch: Entity<'importBatch'>) => void;
  onClose: () => void;
}

function describeSource({ tables }: ImportSource): string | undefined {
  const apps = uniq(
    tables.flatMap(({ format }) => (format ? (format.app ?? t('weightTable')) : [])),
  );
  return apps.length > 0 ? t('recognized', { apps: apps.join(', ') }) : undefined;
}

function getActionLabel(outcome: ImportOutcome | undefined): string {
  if (!outcome) return t('answerFirst');
  const count = outcome.newRecords.length;
  return count > 0 ? t('importRecords', { count }) : t('nothingNew');
}

export function PreviewScreen({
  fileName,
  source,
  onImported,
  onClose,
}: PreviewScreenProps): ReactNode {
  const [choices, setChoices] = useState<ImportChoices>({});
  const { preview, isLoading } = useImportPreview(source, choices);
  const { fraction, onProgress } = useProgress();
  const records = preview?.outcome?.newRecords ?? [];
  const commit = useCommand(
    (services) => commitImport(services, { fileName, records, onProgress }),
    {
      onSuccess(batch) {
        onClose();
        if (batch) onImported(batch);
      },
    },
  );
  useTransactionGuard(commit.isPending);
  const unknownTable = source.tables.find(({ format }) => !format);

  function changeChoices(patch: ImportChoices): void {
    if (!commit.isPending) setChoices({ ...choices, ...patch });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('importTitle')} />}
      footer={
        <Column grow gap={12}>
          {commit.isPending && <ProgressBar fraction={fraction} label={t('importing')} />}
          <Button
            label={isLoading ? t('reading') : getActionLabel(preview?.outcome)}
            disabled={records.length === 0}
            busy={isLoading || commit.isPending}
            onPress={() => commit.run()}
          />
        </Column>
      }
    >
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          caption={describeSource(source)}
          action={
            !commit.isPending && <IconButton icon={X} label={t('cancel')} onPress={onClose} />
          }
        />
      </ListCard>
      {unknownTable && (
        <ColumnPicker
          table={unknownTable}
          choice={choices.columnChoice}
          onChange={(columnChoice) => changeChoices({ columnChoice })}
        />
      )}
      {preview?.questions.map((question) => (
        <FormatQuestion
          key={question.name}
          question={{ ...question, answer: choices.answers?.[question.name] ?? question.answer }}
          onAnswer={(answer) =>
            changeChoices({ answers: { ...choices.answers, [question.name]: answer } })
          }
        />
      ))}
      {preview?.people.map((person) => (
        <PersonQuestion
          key={person.name}
          person={person}
          isOnlyPerson={preview.people.length === 1}
          onAnswer={(profileId) =>
            changeChoices({ profileIds: new Map(choices.profileIds).set(person.name, profileId) })
          }
        />
      ))}
      <MoodQuestions
        moods={preview?.selfNamedMoods ?? []}
        meanings={choices.moodMeanings}
        onChange={(moodMeanings) => changeChoices({ moodMeanings })}
      />
      {preview?.outcome && (
        <OutcomeSummary
          outcome={preview.outcome}
          unreadHeadings={preview.unreadHeadings}
          source={source}
        />
      )}
    </Screen>
  );
}
