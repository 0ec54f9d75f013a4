import { COLUMN_ROLES, type ColumnChoice, type SourceTable } from '@bht/domain/transfer';
import { omitBy } from 'es-toolkit/object';
import Columns from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { ChoiceRow, ListCard, Notice } from '../../../ui';
import { t } from '../strings';
import { getMessage } from './messages';

const EXAMPLE_ROW_COUNT = 2;

interface ColumnPickerProps {
  table: SourceTable;
  choice?: ColumnChoice;
  onChange: (choice: ColumnChoice) => void;
}

export function ColumnPicker({ table, choice = {}, onChange }: ColumnPickerProps): ReactNode {
  const exampleRows = table.rows.slice(0, EXAMPLE_ROW_COUNT);
  const options = table.columns.map(({ index, heading }) => ({
    value: String(index),
    label: heading || t('columnNumber', { number: index + 1 }),
    caption: exampleRows
      .map(({ cells }) => cells[index])
      .filter(Boolean)
      .join(' · '),
  }));

  /** A column has one role, so choosing it takes it from any other. */
  function assignColumn(role: keyof ColumnChoice, value: string | null): void {
    const index = value === null ? undefined : Number(value);
    onChange({ ...omitBy(choice, (assigned) => assigned === index), [role]: index });
  }

  return (
    <>
      <Notice message={getMessage('pickColumns')} />
      <ListCard>
        {COLUMN_ROLES.map((role) => (
          <ChoiceRow
            key={role}
            icon={Columns}
            title={t(`column.${role}`)}
            options={[...options, { value: null, label: t('noColumn') }]}
            value={choice[role]?.toString()}
            onChange={(value) => assignColumn(role, value)}
          />
        ))}
      </ListCard>
    </>
  );
}
