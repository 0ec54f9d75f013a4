import type { DriverEffect } from '../../driver';
import type { StoredReading } from '../../reading';
import { CLOCK_TOLERANCE_MS } from '../../stored-reading';
import { reportLive, reportStored } from '../../wire/effects';
import { addMetricFrame, decodeStoredRecord } from './qn-frames';

interface QnHistory {
  addRecord(bytes: Uint8Array, isExtended: boolean): DriverEffect[];
  addMetrics(bytes: Uint8Array, part: 'first' | 'second'): DriverEffect[];
  flushRecord(): DriverEffect[];
}

/** Holds each stored record until it is clear that no metric frames follow it. */
export function createQnHistory(connectedAtMs: number): QnHistory {
  let heldRecord: StoredReading | undefined;

  function flushRecord(): DriverEffect[] {
    const record = heldRecord;
    heldRecord = undefined;
    if (!record) return [];
    // Some firmware delivers the current weigh-in only as history. The clock counts whole seconds.
    const sinceConnectionMs = record.deviceTimeMs - connectedAtMs;
    const isCurrent = sinceConnectionMs > -1000 && sinceConnectionMs < CLOCK_TOLERANCE_MS;
    return isCurrent ? reportLive({ ...record, stable: true }) : reportStored(record);
  }

  return {
    flushRecord,
    addRecord(bytes, isExtended) {
      const effects = flushRecord();
      heldRecord = decodeStoredRecord(bytes, isExtended);
      return isExtended ? effects : [...effects, ...flushRecord()];
    },
    addMetrics(bytes, part) {
      // The model that sends metric frames scrambles its impedance fields.
      heldRecord &&= { ...addMetricFrame(heldRecord, bytes, part), impedanceOhm: undefined };
      return part === 'second' ? flushRecord() : [];
    },
  };
}
