import { mapValues } from 'es-toolkit/object';
import { expandUuid } from '../../bluetooth-uuid';
import type { DriverContext } from '../../driver';
import { hasName } from '../../wire/advertised-data';

export type BeurerCharacteristics = Partial<
  Record<'userList' | 'activity' | 'initials' | 'measure', string>
>;

// A model name is also valid hex, so the lookahead rules out other devices' serial numbers.
export const BEURER_MODELS: { namePattern: RegExp; shortUuids: Record<string, string> }[] = [
  {
    namePattern: /BF ?(105|720|915|950)(?![\dA-F])|SBF ?7[2367]/i,
    shortUuids: { userList: '0001', initials: '0002', activity: '0004', measure: '0006' },
  },
  {
    namePattern: /BF ?500(?![\dA-F])/i,
    shortUuids: { userList: 'FFF1', activity: 'FFF2', measure: 'FFF4' },
  },
  {
    namePattern: /BF ?(600|788)(?![\dA-F])/i,
    shortUuids: { userList: 'FFF2', activity: 'FFF3', measure: 'FFF4' },
  },
  {
    namePattern: /BF ?850(?![\dA-F])/i,
    shortUuids: { userList: 'FFF2', activity: 'FFF3', measure: 'FFF4', initials: 'FFF6' },
  },
];

/** Beurer's characteristics beside the standard ones. Empty for any other scale. */
export function getBeurerCharacteristics({ advertisement }: DriverContext): BeurerCharacteristics {
  const model = BEURER_MODELS.find(({ namePattern }) => hasName(advertisement, namePattern));
  return model ? mapValues(model.shortUuids, expandUuid) : {};
}

export function canDisplayConsentCode({ advertisement }: DriverContext): boolean {
  return hasName(advertisement, /SBF ?7[23]|BF ?915/i);
}
