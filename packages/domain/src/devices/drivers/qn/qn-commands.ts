import { expandUuid } from '../../bluetooth-uuid';
import type { DriverContext, DriverEffect } from '../../driver';
import { encodeU32le } from '../../wire/bytes';
import { toUnixSeconds } from '../../wire/clock';
import { subscribeTo, writeTo } from '../../wire/effects';
import { encodeGuestProfile, encodeQnFrame, QN_EPOCH_SECONDS } from './qn-frames';

export const FFF0_LAYOUT = {
  notify: [expandUuid('FFF1')],
  command: expandUuid('FFF2'),
  clock: expandUuid('FFF2'),
};
export const FFE0_LAYOUT = {
  notify: [expandUuid('FFE1'), expandUuid('FFE2')],
  command: expandUuid('FFE3'),
  clock: expandUuid('FFE4'),
};
const UNIT_CODES = { kg: 0x01, lb: 0x02, st: 0x08 };

type Layout = typeof FFF0_LAYOUT;
export type QnCommand =
  'unit' | 'clock' | 'profile' | 'basicHistory' | 'extendedHistory' | 'finish';

function getLayout({ characteristics }: DriverContext): Layout {
  return characteristics.includes(FFF0_LAYOUT.command) ? FFF0_LAYOUT : FFE0_LAYOUT;
}

export function subscribeToScale(context: DriverContext): DriverEffect[] {
  return getLayout(context).notify.map(subscribeTo);
}

/** `variant` is the per-model byte from the scale's first frame. */
export function writeCommand(
  context: DriverContext,
  command: QnCommand,
  variant: number,
): DriverEffect {
  const layout = getLayout(context);
  const scaleSeconds = toUnixSeconds(context.nowMs) - QN_EPOCH_SECONDS;
  const unitCode = UNIT_CODES[context.weightUnit];
  switch (command) {
    case 'unit':
      return writeTo(layout.command, encodeQnFrame(0x13, variant, [unitCode, 0x10, 0, 0, 0]));
    case 'clock':
      return writeTo(layout.clock, encodeQnFrame(0x20, variant, encodeU32le(scaleSeconds)));
    case 'profile':
      return writeTo(layout.command, encodeGuestProfile(context.person));
    case 'basicHistory':
      return writeTo(layout.clock, encodeQnFrame(0x22, variant, []));
    case 'extendedHistory':
      return writeTo(layout.clock, encodeQnFrame(0x22, variant, [0x00, 0x01]));
    case 'finish':
      return writeTo(layout.command, encodeQnFrame(0x1f, variant, [0x10]));
  }
}
