import { readMassUnit, type MassUnit } from './read-number';

export interface Column {
  index: number;
  /** As the file spells it. */
  heading: string;
  /** Lower case, without spaces, punctuation or mass unit. A percent sign is kept. */
  key: string;
  massUnit?: MassUnit;
}

export function readHeading(heading: string, index = 0): Column {
  const words = heading
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s_()[\].,:?#"-]+/);
  const massUnit = words.map(readMassUnit).find(Boolean);
  const name = words.filter((word) => !readMassUnit(word)).join('');
  // A heading that is only a unit, as in Strong's oldest layout, is the weight.
  return { index, heading, massUnit, key: name === '' && massUnit ? 'weight' : name };
}
