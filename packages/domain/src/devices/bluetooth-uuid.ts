/** Expands a 16-bit UUID such as `181B` to the lower-case 128-bit form that the radio reports. */
export function expandUuid(uuid: string): string {
  return (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid).toLowerCase();
}
