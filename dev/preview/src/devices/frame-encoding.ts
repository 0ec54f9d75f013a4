// Written apart from the drivers' own encoders, so that a mistake there cannot cancel itself out.

export function encodeLittleEndian(value: number, byteCount: number): number[] {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint32(0, Math.round(value), true);
  return [...new Uint8Array(view.buffer, 0, byteCount)];
}

export function encodeBigEndian(value: number, byteCount: number): number[] {
  return encodeLittleEndian(value, byteCount).reverse();
}

export function encodeLocalTime(timeMs: number): number[] {
  const date = new Date(timeMs);
  return [
    ...encodeLittleEndian(date.getFullYear(), 2),
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ];
}
