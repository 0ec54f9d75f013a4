import { MS_PER_DAY } from '@bht/domain/time';
import type { Ports } from '@bht/mobile/src/ports';
import {
  HEALTH_VALUE_KEYS,
  type HealthPage,
  type HealthSample,
  type HealthValueKey,
  type HealthWeighIn,
} from '@bht/mobile/src/ports/health';
import { differenceBy, intersection, partition } from 'es-toolkit/array';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../persisted-store';
import type { SimulatedSystem } from '../system/simulated-system';

const PAGE_SIZE = 25;

type ForeignChange = Pick<HealthWeighIn, 'measuredAtMs' | 'values'> & { isDeleted: boolean };

interface HealthState {
  /** Written by this app, newest first. */
  weighIns: HealthWeighIn[];
  /** What other apps wrote and deleted, in order. */
  foreignChanges: ForeignChange[];
}

export interface SimulatedHealth {
  state: StoreApi<HealthState>;
  ports: Pick<Ports, 'health'>;
  /** Adds a reading from another app for each of `agesWeeks`. */
  addForeignWeighIns: (agesWeeks: number[]) => void;
  deleteLastForeignWeighIn: () => void;
}

export function listForeignWeighIns(changes: ForeignChange[]): ForeignChange[] {
  const [deleted, added] = partition(changes, ({ isDeleted }) => isDeleted);
  return differenceBy(added, deleted, ({ measuredAtMs }) => measuredAtMs);
}

function readPage({ foreignChanges }: HealthState, key: HealthValueKey, cursor = '0'): HealthPage {
  const start = Number(cursor);
  const end = Math.min(start + PAGE_SIZE, foreignChanges.length);
  const [deleted, added] = partition(
    foreignChanges.slice(start, end),
    ({ isDeleted }) => isDeleted,
  );
  const listSamples = (changes: ForeignChange[]): HealthSample[] =>
    changes.flatMap(({ measuredAtMs, values: { [key]: value } }) =>
      value === undefined ? [] : { id: `${measuredAtMs}:${key}`, measuredAtMs, value },
    );
  return {
    samples: listSamples(intersection(added, listForeignWeighIns(foreignChanges))),
    deletedIds: listSamples(deleted).map(({ id }) => id),
    cursor: String(end),
    hasMore: end < foreignChanges.length,
  };
}

export function createSimulatedHealth(system: SimulatedSystem): SimulatedHealth {
  const state = createPersistedStore<HealthState>('health', { weighIns: [], foreignChanges: [] });

  function appendChanges(changes: ForeignChange[]): void {
    state.setState(({ foreignChanges }) => ({ foreignChanges: [...foreignChanges, ...changes] }));
  }

  function writeWeighIns(written: HealthWeighIn[]): void {
    const writtenIds = new Set(written.map(({ recordId }) => recordId));
    state.setState(({ weighIns }) => ({
      weighIns: [...written, ...weighIns.filter(({ recordId }) => !writtenIds.has(recordId))],
    }));
  }

  // A write replaces the whole weigh-in here, so only the deletion of its weight has an effect.
  function deleteValues(deletedId: string, keys: HealthValueKey[]): void {
    if (!keys.includes('weightKg')) return;
    state.setState(({ weighIns }) => ({
      weighIns: weighIns.filter(({ recordId }) => recordId !== deletedId),
    }));
  }

  return {
    state,
    addForeignWeighIns(agesWeeks) {
      const added = agesWeeks.map((weeksAgo) => ({
        measuredAtMs: Date.now() - weeksAgo * 7 * MS_PER_DAY,
        values: { weightKg: 68 + Math.sin(weeksAgo / 6), bodyFatPct: 27 + Math.sin(weeksAgo / 6) },
        isDeleted: false,
      }));
      appendChanges(added);
    },
    deleteLastForeignWeighIn() {
      const last = listForeignWeighIns(state.getState().foreignChanges).at(-1);
      if (last) appendChanges([{ ...last, isDeleted: true }]);
    },
    ports: {
      health: {
        name: 'Health',
        isAvailable: () => Promise.resolve(true),
        requestAccess: (access) =>
          Promise.resolve(system.state.setState({ lastAction: `Asked to ${access} health data` })),
        listAllowedKeys: () =>
          Promise.resolve(system.isAllowed('Health') ? [...HEALTH_VALUE_KEYS] : []),
        writeWeighIns: (weighIns) => Promise.resolve(writeWeighIns(weighIns)),
        deleteValues: (recordId, keys) => Promise.resolve(deleteValues(recordId, keys)),
        readPage: (key, cursor) => Promise.resolve(readPage(state.getState(), key, cursor)),
      },
    },
  };
}
