import { compact } from 'es-toolkit/array';

export function joinCaption(...parts: (string | false | undefined)[]): string {
  return compact(parts).join(' · ');
}
