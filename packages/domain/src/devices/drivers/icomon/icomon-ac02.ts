import { KG_PER_LB } from '../../../units';
import { WEIGHT_RANGE_KG } from '../../../validation';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { getManufacturerPayload, hasName } from '../../wire/advertised-data';
import { divideOptional, hasBytesAt, readMacAddress, readU8, readU16be } from '../../wire/bytes';
import { reportLive, startTimer, subscribeTo, writeTo, type LiveValues } from '../../wire/effects';
import {
  decodeResult,
  encodeHandshake,
  FRAME_KINDS,
  HEADER,
  splitFrames,
} from './icomon-ac02-frames';
import { ICOMON_COMMAND, ICOMON_LIVE, ICOMON_NOTIFY, LONG_FRAME_LENGTH } from './icomon-frames';

const toT9140Uuid = (id: string): string => `4143${id}-5300-4900-4700-414943415245`;
const NOTIFY = [...ICOMON_NOTIFY, toT9140Uuid('f6b2'), toT9140Uuid('f7b2')];
const COMMANDS = [toT9140Uuid('f6b1'), toT9140Uuid('f7b1')];
const COMPANY_ID = 0x02ac;
const MARKERS = { end: 0xfc, impedance: 0xfd, result: 0xfe, summary: 0xff };
const IMPEDANCE_STATES = { measured: 0x01, noContact: 0xff };
const SILENCE_TIMEOUT_MS = 1000;
const RESULTS_TIMEOUT_MS = 2000;

function createSession(context: DriverContext): DriverSession {
  const command = COMMANDS.find((uuid) => context.characteristics.includes(uuid)) ?? ICOMON_COMMAND;
  // FitTrack sends tenths of its display unit. Its stone format is unknown, so it is set to pounds.
  const sendsPounds = hasName(context.advertisement, /^FitTrack/i) && context.weightUnit !== 'kg';
  const hasKnownDivisor = hasName(context.advertisement, /^(FitTrack|eufy)/i);
  const hasUsableResults = !hasName(context.advertisement, /^Hutbit/i);
  let divisor = context.weightDivisor ?? (hasKnownDivisor ? 10 : undefined);
  let hasSentHandshake = false;
  let finalValues: LiveValues | undefined;

  function sendHandshakeOnce(): DriverEffect[] {
    if (hasSentHandshake) return [];
    hasSentHandshake = true;
    const weightUnit = sendsPounds ? 'lb' : context.weightUnit;
    return encodeHandshake({ ...context, weightUnit }).map((bytes) => writeTo(command, bytes));
  }

  function handleWeight(rawWeight: number, stable: boolean): DriverEffect[] {
    const effects: DriverEffect[] = [];
    if (divisor === undefined && rawWeight / 10 > WEIGHT_RANGE_KG.max) {
      divisor = 100;
      effects.push({ type: 'learned', settings: { weightDivisor: divisor } });
    }
    const weightKg = (rawWeight / (divisor ?? 10)) * (sendsPounds ? KG_PER_LB : 1);
    if (!stable) return [...effects, ...reportLive({ stable, weightKg })];
    if (finalValues?.weightKg !== weightKg)
      finalValues = {
        stable,
        weightKg,
        awaitsComposition: true,
        isDivisorAssumed: divisor === undefined,
      };
    return [...effects, ...reportLive(finalValues)];
  }

  function amendFinalValues(patch: Partial<LiveValues>): DriverEffect[] {
    if (!finalValues) return [];
    const metrics = hasUsableResults ? { ...finalValues.metrics, ...patch.metrics } : {};
    finalValues = { ...finalValues, ...patch, metrics };
    return reportLive(finalValues);
  }

  function handleComposition(frame: Uint8Array): DriverEffect[] {
    const [marker, index, rawValue] = [frame[2], readU8(frame, 3), readU16be(frame, 4)];
    if (marker === MARKERS.impedance && index === IMPEDANCE_STATES.measured)
      return [
        ...amendFinalValues({ impedanceOhm: divideOptional(rawValue) }),
        startTimer(RESULTS_TIMEOUT_MS),
      ];
    const hasNoContact = marker === MARKERS.impedance && index === IMPEDANCE_STATES.noContact;
    if (hasNoContact || marker === MARKERS.end || index === MARKERS.end)
      return amendFinalValues({ awaitsComposition: false });
    if (marker !== MARKERS.result || !finalValues) return [];
    return amendFinalValues({ metrics: decodeResult(index, rawValue, finalValues.weightKg) });
  }

  function handleFrame(frame: Uint8Array): DriverEffect[] {
    const kind = frame[6];
    if (kind === FRAME_KINDS.composition) return handleComposition(frame);
    if (kind !== FRAME_KINDS.settling && kind !== FRAME_KINDS.final) return [];
    return handleWeight(readU16be(frame, 2), kind === FRAME_KINDS.final);
  }

  return {
    // Three dialects share these characteristics, so the handshake waits for a frame or for silence.
    onConnect: () => [
      ...NOTIFY.map(subscribeTo),
      ...(hasKnownDivisor ? sendHandshakeOnce() : [startTimer(SILENCE_TIMEOUT_MS)]),
    ],
    onNotification(bytes) {
      if (bytes.length === LONG_FRAME_LENGTH && hasBytesAt(bytes, 0, [...HEADER, MARKERS.summary]))
        return amendFinalValues({
          metrics: { bodyFatPct: divideOptional(readU16be(bytes, 16), 10) },
        });
      const frames = splitFrames(bytes);
      return frames.length > 0 ? [...frames.flatMap(handleFrame), ...sendHandshakeOnce()] : [];
    },
    onTimer: () =>
      finalValues?.impedanceOhm
        ? amendFinalValues({ awaitsComposition: false })
        : sendHandshakeOnce(),
  };
}

export const icomonAc02Driver: Driver = {
  protocol: 'icomon-ac02',
  kind: 'scale',
  brand: 'Fitdays (ICOMON), Swan, Hutbit, FitTrack, Dr Trust, Eufy',
  models: 'Scales for the Fitdays app; Dr Trust 505; Eufy T9140',
  capabilities: ['weight', 'impedance', 'composition'],
  evidence: 'recordedFrames',
  sendsPerson: true,
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^(SWAN|icomon|YG$|Hutbit Scale|FitTrack|eufy T9140)/i),
  matchesCharacteristics: ({ characteristics }) => characteristics.includes(ICOMON_LIVE),
  matchesFrame: (bytes, characteristic) =>
    NOTIFY.includes(characteristic) && splitFrames(bytes).length > 0,
  readAddress: (advertisement) =>
    readMacAddress(getManufacturerPayload(advertisement, COMPANY_ID), 0, 'reversed'),
  createSession,
};
