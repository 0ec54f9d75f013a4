import {
  IMPEDANCE_RANGE_OHM,
  METRICS,
  type GirthPart,
  type Girths,
  type MetricKey,
  type Metrics,
} from '../../body';
import { CM_PER_INCH } from '../../units';
import { isInRange, LENGTH_RANGE_CM, WEIGHT_RANGE_KG, type NumberRange } from '../../validation';
import { SkippedRowError, type MappedRow, type RowTime } from '../import/import-row';
import { roundStored, type Heading, type RowReader } from '../import/row-reader';
import type { TableFormat } from './table-format';

/** A column whose quantity is not the metric's own, such as a fat mass for `bodyFatPct`. */
interface ConvertedColumn {
  heading: Heading;
  read: (row: RowReader, weightKg: number) => number | undefined;
}

export interface BodyMapping {
  /** Defaults to `weight`. */
  weightHeading?: Heading;
  metrics?: Partial<Record<MetricKey, Heading | ConvertedColumn>>;
  girths?: Partial<Record<GirthPart, Heading>>;
  getPerson?: (row: RowReader) => string | undefined;
}

export function convertMassToPercent(heading: Heading): ConvertedColumn {
  return {
    heading,
    read(row, weightKg) {
      const massKg = row.getMassKg(heading);
      return massKg && (massKg / weightKg) * 100;
    },
  };
}

export function convertPercentToMass(heading: Heading): ConvertedColumn {
  return {
    heading,
    read(row, weightKg) {
      const percent = row.getNonZero(heading);
      return percent && (percent / 100) * weightKg;
    },
  };
}

/** A bad secondary value is dropped with a notice, and the weigh-in is kept. */
function readOptional(
  row: RowReader,
  heading: Heading,
  range: NumberRange,
  readValue = () => row.getNonZero(heading),
): number | undefined {
  try {
    const value = readValue();
    if (value === undefined) return undefined;
    if (isInRange(value, range)) return roundStored(value);
  } catch (error) {
    if (!(error instanceof SkippedRowError)) throw error;
  }
  row.adjustments.push({ reason: 'valueDropped', detail: row.describeCell(heading) });
  return undefined;
}

function readMetrics(row: RowReader, mapping: BodyMapping, weightKg: number): Metrics {
  const metrics: Metrics = {};
  for (const [key, source] of Object.entries(mapping.metrics ?? {})) {
    const { unit, range } = METRICS[key as MetricKey];
    const value =
      typeof source === 'string'
        ? readOptional(row, source, range, unit === 'kg' ? () => row.getMassKg(source) : undefined)
        : readOptional(row, source.heading, range, () => source.read(row, weightKg));
    if (value !== undefined) metrics[key as MetricKey] = value;
  }
  return metrics;
}

function readGirths(row: RowReader, mapping: BodyMapping): Girths {
  const parts: Girths = {};
  for (const [part, heading] of Object.entries(mapping.girths ?? {})) {
    const lengthCm = readOptional(row, heading, LENGTH_RANGE_CM, () => {
      const length = row.getNonZero(heading);
      const isInches = length && row.table.getAnswer('length', row.getText(heading)) === 'in';
      return isInches ? length * CM_PER_INCH : length;
    });
    if (lengthCm !== undefined) parts[part as GirthPart] = lengthCm;
  }
  return parts;
}

export function mapBodyRow(row: RowReader, time: RowTime, mapping: BodyMapping): MappedRow[] {
  const { weightHeading = 'weight' } = mapping;
  const person = mapping.getPerson?.(row);
  const parts = readGirths(row, mapping);
  const girthRows: MappedRow[] =
    Object.keys(parts).length > 0 ? [{ type: 'girths', ...time, person, parts }] : [];

  const weightKg = row.getMassKg(weightHeading);
  if (weightKg === undefined)
    return girthRows.length > 0 ? girthRows : row.skipAsMissing(weightHeading);
  if (!isInRange(weightKg, WEIGHT_RANGE_KG))
    throw new SkippedRowError('outOfRange', row.describeCell(weightHeading));

  const metrics = readMetrics(row, mapping, weightKg);
  const impedanceOhm = readOptional(row, 'impedance', IMPEDANCE_RANGE_OHM);
  return [{ type: 'body', ...time, person, weightKg, metrics, impedanceOhm }, ...girthRows];
}

/** For a table with one weigh-in per row. */
export function defineBodyFormat(
  format: Omit<TableFormat, 'createMapper'> & BodyMapping,
): TableFormat {
  return {
    ...format,
    requiredHeadings: [format.weightHeading ?? 'weight', ...format.requiredHeadings],
    createMapper: () => (row) => mapBodyRow(row, row.getTime(format.dateHeading), format),
  };
}
