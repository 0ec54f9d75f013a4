import type { DietPorts } from '../src/ports/diet';

export function createDietPorts(): DietPorts {
  return {};
}
