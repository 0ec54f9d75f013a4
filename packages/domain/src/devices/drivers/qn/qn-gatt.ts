import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { getManufacturerPayload, hasName } from '../../wire/advertised-data';
import { hasBit, readMacAddress, readU8 } from '../../wire/bytes';
import { reportLive, startTimer, type LiveValues } from '../../wire/effects';
import { sigRenphoWbe28Driver } from '../sig/sig-renpho-wbe28';
import { qnBroadcastDriver } from './qn-broadcast';
import {
  FFE0_LAYOUT,
  FFF0_LAYOUT,
  subscribeToScale,
  writeCommand,
  type QnCommand,
} from './qn-commands';
import {
  addMetricFrame,
  decodeMeasurement,
  isQnFrame,
  MEASUREMENT_LENGTHS,
  QN_COMPANY_ID,
} from './qn-frames';
import { createQnHistory } from './qn-history';

const FRAME_TYPES = {
  measurement: 0x10,
  hello: 0x12,
  clockRequest: 0x14,
  firstMetrics: 0x15,
  secondMetrics: 0x16,
  profileRequest: 0x21,
  storedRecord: 0x23,
  firstStoredMetrics: 0x24,
  secondStoredMetrics: 0x25,
  profileAccepted: 0xa1,
};
const DEFAULT_VARIANT = 0xff;
const HELLO_TIMEOUT_MS = 2000;
const HISTORY_POLL_INTERVAL_MS = 4000;

function createSession(context: DriverContext): DriverSession {
  const history = createQnHistory(context.nowMs);
  const sentCommands = new Set<QnCommand>();
  let variant: number | undefined;
  let divisor = 100;
  let isExtended = false;
  let finalValues: LiveValues | undefined;

  function sendOnce(command: QnCommand): DriverEffect[] {
    if (sentCommands.has(command)) return [];
    sentCommands.add(command);
    return [writeCommand(context, command, variant ?? DEFAULT_VARIANT)];
  }

  function requestHistory(): DriverEffect[] {
    const query = sendOnce(isExtended ? 'extendedHistory' : 'basicHistory');
    return query.length > 0 ? [...query, startTimer(HISTORY_POLL_INTERVAL_MS)] : [];
  }

  function handleMeasurement(bytes: Uint8Array): DriverEffect[] {
    const values = decodeMeasurement(bytes, divisor);
    if (values) isExtended = bytes.length !== MEASUREMENT_LENGTHS.basic;
    if (!values?.stable) return reportLive(values);
    finalValues = values;
    return [...reportLive(values), ...(values.awaitsComposition ? [] : sendOnce('finish'))];
  }

  function handleFrame(bytes: Uint8Array): DriverEffect[] {
    switch (bytes[0]) {
      case FRAME_TYPES.hello:
        if (bytes.length > 11) divisor = hasBit(readU8(bytes, 10), 0) ? 100 : 10;
        return sendOnce('unit');
      case FRAME_TYPES.clockRequest:
        return sendOnce('clock');
      case FRAME_TYPES.profileRequest:
        isExtended = bytes.length === 5 && bytes[2] === DEFAULT_VARIANT;
        return isExtended ? sendOnce('profile') : requestHistory();
      case FRAME_TYPES.profileAccepted:
        return requestHistory();
      case FRAME_TYPES.measurement:
        return handleMeasurement(bytes);
      case FRAME_TYPES.firstMetrics:
        finalValues &&= addMetricFrame(finalValues, bytes, 'first');
        return reportLive(finalValues);
      case FRAME_TYPES.secondMetrics:
        if (!finalValues) return [];
        finalValues = { ...addMetricFrame(finalValues, bytes, 'second'), awaitsComposition: false };
        return [...reportLive(finalValues), ...sendOnce('finish')];
      case FRAME_TYPES.storedRecord:
        return history.addRecord(bytes, isExtended);
      case FRAME_TYPES.firstStoredMetrics:
        return history.addMetrics(bytes, 'first');
      case FRAME_TYPES.secondStoredMetrics:
        return history.addMetrics(bytes, 'second');
      default:
        return [];
    }
  }

  return {
    onConnect: () => [...subscribeToScale(context), startTimer(HELLO_TIMEOUT_MS)],
    onNotification(bytes) {
      if (!isQnFrame(bytes)) return [];
      variant ??= bytes[2];
      return handleFrame(bytes);
    },
    onTimer() {
      // Not through `sendOnce`, so that a late hello is still answered with its own variant.
      if (variant === undefined) return [writeCommand(context, 'unit', DEFAULT_VARIANT)];
      const hasQueried =
        sentCommands.delete('basicHistory') || sentCommands.delete('extendedHistory');
      if (!hasQueried) return sendOnce('unit');
      return [...history.flushRecord(), ...(finalValues ? [] : requestHistory())];
    },
    onClose: () => history.flushRecord(),
  };
}

export const qnGattDriver: Driver = {
  protocol: 'qn-gatt',
  kind: 'scale',
  brand: 'Renpho, FitIndex, Arboleaf, Sencor, Tefal, Etekcity',
  models: 'Renpho ES-CS20M, ES-26M, ES-30M, ES-32MD, R-MSB01; Etekcity ESF-17, ESF-18, ESF-24',
  capabilities: ['weight', 'impedance', 'composition', 'history'],
  evidence: 'recordedFrames',
  sendsPerson: true,
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^(QN|Renpho|SEB)-Scale/i) &&
    !qnBroadcastDriver.matchesAdvertisement(advertisement) &&
    !sigRenphoWbe28Driver.matchesAdvertisement(advertisement),
  matchesCharacteristics: ({ characteristics }) =>
    characteristics.includes(expandUuid('FFE1')) &&
    characteristics.includes(FFE0_LAYOUT.command) &&
    !characteristics.includes(expandUuid('2A9D')),
  matchesFrame: (bytes, characteristic) =>
    [...FFF0_LAYOUT.notify, ...FFE0_LAYOUT.notify].includes(characteristic) &&
    bytes[0] === FRAME_TYPES.hello &&
    isQnFrame(bytes),
  readAddress: (advertisement) =>
    readMacAddress(getManufacturerPayload(advertisement, QN_COMPANY_ID), 5, 'reversed'),
  createSession,
};
