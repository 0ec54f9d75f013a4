export const DATE_TIME_LENGTH = 7;

export function hasBit(value: number, bitIndex: number): boolean {
  return ((value >> bitIndex) & 1) === 1;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Decodes the Bluetooth Date Time at `offset`, which is in local time, to epoch milliseconds. */
export function decodeDateTime(view: DataView, offset: number): number {
  const readByte = (index: number): number => view.getUint8(offset + index);
  const year = view.getUint16(offset, true);
  return new Date(
    year,
    readByte(2) - 1,
    readByte(3),
    readByte(4),
    readByte(5),
    readByte(6),
  ).getTime();
}

export function encodeDateTime(epochMs: number): number[] {
  const date = new Date(epochMs);
  const year = date.getFullYear();
  return [
    year & 0xff,
    year >> 8,
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ];
}
