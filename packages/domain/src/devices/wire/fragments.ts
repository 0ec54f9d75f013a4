const FIRST_FRAGMENT = 0xad;
const LAST_FRAGMENT = 0xaf;
const HEADER_LENGTH = 3;

/**
 * Renpho devices split a long frame over two notifications. The returned function yields the joined
 * frame at the second, and passes an unfragmented notification through, even between the two.
 */
export function createFragmentJoiner(): (bytes: Uint8Array) => Uint8Array | undefined {
  let firstPart: Uint8Array | undefined;
  return (bytes) => {
    if (bytes[0] === FIRST_FRAGMENT) {
      firstPart = bytes.subarray(HEADER_LENGTH);
      return undefined;
    }
    if (bytes[0] !== LAST_FRAGMENT) return bytes;
    const frame = firstPart && Uint8Array.of(...firstPart, ...bytes.subarray(HEADER_LENGTH));
    firstPart = undefined;
    return frame;
  };
}
