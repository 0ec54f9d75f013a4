import { round } from 'es-toolkit/math';
import { readDateTime, readTime } from '../readers/read-date';
import type { Column } from '../readers/read-heading';
import {
  isMissing,
  KG_PER_UNIT,
  readMassUnit,
  readQuantity,
  type Quantity,
} from '../readers/read-number';
import { SkippedRowError, type AdjustmentReason, type RowTime } from './import-row';
import type { Answer, QuestionName } from './questions';
import { toRowTime } from './row-time';

const STORED_DECIMALS = 3;

/** A heading, or alternatives separated by `|`. Case, spacing and a mass unit are ignored. */
export type Heading = string;

export interface TableContext {
  findColumn: (heading: Heading) => Column | undefined;
  /** The answer that the file implies, or else the user's. `example` is shown with the question. */
  getAnswer: <Name extends QuestionName>(name: Name, example: string) => Answer<Name>;
}

/** Removes the float noise of exports such as `64.41000366210938`. */
export function roundStored(value: number): number {
  return round(value, STORED_DECIMALS);
}

/** Typed access to one row's cells. An unreadable cell throws a `SkippedRowError`. */
export class RowReader {
  readonly adjustments: { reason: AdjustmentReason; detail: string }[] = [];

  constructor(
    readonly cells: string[],
    readonly table: TableContext,
  ) {}

  /** Empty if the column or the cell is absent. */
  getText(heading: Heading): string {
    return this.cells[this.table.findColumn(heading)?.index ?? -1] ?? '';
  }

  requireText(heading: Heading): string {
    return this.getText(heading) || this.skipAsMissing(heading);
  }

  skipAsMissing(heading: Heading): never {
    throw new SkippedRowError('missingValue', this.table.findColumn(heading)?.heading ?? heading);
  }

  describeCell(heading: Heading): string {
    return `${this.table.findColumn(heading)?.heading ?? heading}: ${this.getText(heading)}`;
  }

  parseQuantity(text: string): Quantity | undefined {
    return readQuantity(text.normalize('NFKC'), () => this.table.getAnswer('decimal', text));
  }

  getQuantity(heading: Heading): Quantity | undefined {
    const text = this.getText(heading);
    if (isMissing(text)) return undefined;
    const quantity = this.parseQuantity(text);
    if (!quantity) throw new SkippedRowError('invalidNumber', this.describeCell(heading));
    return quantity;
  }

  getNumber(heading: Heading): number | undefined {
    return this.getQuantity(heading)?.value;
  }

  /** For a column in which 0 means "not measured". */
  getNonZero(heading: Heading): number | undefined {
    const value = this.getNumber(heading);
    return value ? roundStored(value) : undefined;
  }

  /** The unit is the cell's, the row's, the heading's or the user's, in that order. 0 is missing. */
  getMassKg(heading: Heading): number | undefined {
    const quantity = this.getQuantity(heading);
    if (!quantity?.value) return undefined;
    const unitText = quantity.unit || this.getText('weight unit|unit|units');
    const unit = unitText
      ? readMassUnit(unitText)
      : (this.table.findColumn(heading)?.massUnit ??
        this.table.getAnswer('unit', this.getText(heading)));
    if (!unit) throw new SkippedRowError('unknownUnit', unitText);
    return roundStored(quantity.value * KG_PER_UNIT[unit]);
  }

  parseTime(dateText: string, timeText = ''): RowTime {
    const dateTime = readDateTime(dateText.normalize('NFKC'), () =>
      this.table.getAnswer('dates', dateText),
    );
    if (!dateTime) throw new SkippedRowError('invalidDate', dateText);
    if (isMissing(timeText)) return toRowTime(dateTime);
    const time = readTime(timeText.normalize('NFKC'));
    if (!time) throw new SkippedRowError('invalidDate', timeText);
    return toRowTime({ ...dateTime, time });
  }

  /** Joins the date with the table's `Time` column, if that is another column. */
  getTime(dateHeading: Heading): RowTime {
    const hasTimeColumn = this.table.findColumn('time') !== this.table.findColumn(dateHeading);
    return this.parseTime(this.requireText(dateHeading), hasTimeColumn ? this.getText('time') : '');
  }
}
