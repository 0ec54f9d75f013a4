import { JSON_CHARACTERISTIC, JSON_SERVICE_UUIDS } from '@bht/domain/devices';
import { appendSum, appendXor, toHex } from './device-frames';

export const SAMPLE_ADDRESS = '02a1b2c3d4e5';
const REVERSED_ADDRESS = 'e5d4c3b2a102';
const DATE_TIME = 'eb070108071e2d';

const buildJsonSample = (kind, fields) => ({
  advertisement: { services: [JSON_SERVICE_UUIDS[kind]] },
  frames: [[JSON_CHARACTERISTIC, toHex(`${JSON.stringify({ kind, ...fields })}\n`)]],
});

/** One device for each protocol, built from the frame layouts. Each scale reports 70 kg. */
export const DEVICE_SAMPLES = {
  'xiaomi-mi-v1': {
    advertisement: {
      services: ['181d'],
      serviceHex: { '181d': `22 b036 ${DATE_TIME}` },
      manufacturerHex: `5701 ${SAMPLE_ADDRESS}`,
    },
  },
  'xiaomi-mi-v2': {
    advertisement: {
      services: ['181b'],
      serviceHex: { '181b': `0226 ${DATE_TIME} c201 b036` },
      manufacturerHex: `5701 ${SAMPLE_ADDRESS}`,
    },
  },
  'qn-broadcast': {
    advertisement: {
      name: 'QN-Scale',
      manufacturerHex: `ffff aabb ${SAMPLE_ADDRESS} 00000000000000 23 00 581b 0000000000`,
    },
  },
  'icomon-broadcast': {
    advertisement: {
      manufacturerHex: `aca0 ${REVERSED_ADDRESS} ${appendSum('20 a1b1d0 0d', { mask: 0x1f })}`,
    },
  },
  'okok-c0': { advertisement: { manufacturerHex: `c007 1b58 1770 0000 25 ${SAMPLE_ADDRESS}` } },
  'okok-v20': {
    advertisement: {
      manufacturerHex: `ca20 ${appendXor('000000000000 05 01 1b58 1770', { seed: 0x20 })} ${SAMPLE_ADDRESS}`,
    },
  },
  'okok-v11': {
    advertisement: {
      manufacturerHex: `ca11 ${appendXor('000000 02bc 00000000 00 000000000000', { seed: 0xdb })} ${SAMPLE_ADDRESS}`,
    },
  },
  'okok-f0ff': {
    advertisement: { manufacturerHex: `fff0 0204 bc02 0000000000000000 ${SAMPLE_ADDRESS}` },
  },
  'eufy-c20': {
    advertisement: {
      name: 'eufy T9130',
      manufacturerHex: `64 ${SAMPLE_ADDRESS} 00 00000000 05 00 581b 00000000`,
    },
  },
  'etekcity-fit8s': {
    advertisement: {
      manufacturerHex: `d006 01 ${REVERSED_ADDRESS} c0a9 01 701101 c201 01 00 000000`,
    },
  },
  'qn-gatt': {
    advertisement: {
      name: 'Renpho-Scale',
      services: ['fff0'],
      manufacturerHex: `ffff 0901 0000 00 ${REVERSED_ADDRESS}`,
    },
    frames: [['fff1', appendSum('10 0b 15 1b58 01 01c2 0186')]],
  },
  'renpho-55aa': {
    advertisement: { name: 'ES-26BB-B', manufacturerHex: `101a 0004 0003 ${SAMPLE_ADDRESS}` },
    frames: [['2a10', appendSum('55aa 14 0007 01 00001b58 01c2')]],
  },
  'icomon-ac02': {
    advertisement: {
      name: 'SWAN',
      services: ['ffb0'],
      manufacturerHex: `ac02 ${REVERSED_ADDRESS}`,
    },
    frames: [['ffb2', `ac02 ${appendSum('02bc 0000 ca')}`]],
  },
  'icomon-a2': {
    advertisement: { name: 'Robi S9', services: ['ffb0'] },
    frames: [
      ['ffb3', `010800 ${appendSum('a3 00 011170 00 01c2 0000000000000000', { mask: 0x1f })}`],
    ],
  },
  'icomon-d5': {
    advertisement: { name: '1byone scale', services: ['ffb0'] },
    frames: [
      ['ffb2', `ab2a ${appendSum('80 011170 000000000000000000000000 d5', { mask: 0x1f })}`],
    ],
  },
  'eufy-cf': {
    advertisement: {
      name: 'eufy T9146',
      manufacturerHex: `${SAMPLE_ADDRESS} ${appendXor('cf 9411 581b 000000 00 00')} 000000`,
    },
    frames: [['fff4', appendXor('cf 9411 581b 000000 00 00')]],
  },
  'eufy-p2': {
    advertisement: {
      name: 'eufy T9148',
      manufacturerHex: `48ff ${SAMPLE_ADDRESS} ${appendXor('cf 00 00 581b 00000000 00 0000')}`,
    },
    frames: [['fff2', `cf0e ${appendXor('00cf 9411 581b 000000 00 00 0000')}`]],
  },
  'etekcity-esf551': {
    advertisement: { manufacturerHex: `d006 01 ${REVERSED_ADDRESS} 0002` },
    frames: [['fff1', 'a502 00 1000 fe 0161a100 701101 c201 00000000 01 01 00']],
  },
  'sig-weight': {
    advertisement: { name: 'BF720' },
    frames: [
      ['2a9d', '00 b036'],
      ['2a9c', '0002 fa00 9411'],
    ],
  },
  'sig-renpho-wbe28': {
    advertisement: { name: 'Renpho-Scale', services: ['181d'] },
    frames: [['2a9d', '00 7805']],
  },
  yunmai: {
    advertisement: { name: 'YUNMAI-SIGNAL-M1US' },
    frames: [['ffe4', `0d ${appendXor('1f 14 02 00 00000000 0000abcd 1b58 00c8 09c4')}`]],
  },
  'beurer-bf700': {
    advertisement: { name: 'SANITAS SBF70' },
    frames: [
      ['ffe1', 'e759 0302 6b40d6f5 0578 01c2 00fa 02'],
      ['ffe1', 'e759 0303 08 0190 00e9 05dc 0898 0101'],
    ],
  },
  'medisana-bs44x': {
    advertisement: { name: '013198A1B2' },
    frames: [['8a21', '1d 581b 00fe f59b0320 00000000 01 0000000000']],
  },
  soehnle: {
    advertisement: { name: 'Shape200' },
    frames: [['352e3001-28e9-40b8-a361-6db4cca4147c', '09 01 07eb 01 08 07 1e 2d 02bc 0200 01c2']],
  },
  'renpho-tape': {
    advertisement: { name: 'ES-Tape', manufacturerHex: `101a 0008 000a ${SAMPLE_ADDRESS} 0000` },
    frames: [['0783b03e-8535-b5a0-7140-a304d2495cb8', toHex('*07850;00000;0001SM\n')]],
  },
  'renpho-rope': {
    advertisement: { name: 'R-Q008' },
    frames: [['00005303-0000-0041-4c50-574953450000', 'ad'.padEnd(40, '0')]],
  },
  'json-scale': buildJsonSample('scale', { weightKg: 70 }),
  'json-tape': buildJsonSample('tape', { cm: 78.5 }),
  'json-rope': buildJsonSample('rope', { jumps: 120, sec: 60 }),
};
