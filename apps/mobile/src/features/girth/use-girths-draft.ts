import {
  findNextPart,
  GIRTH_PARTS,
  listGirthParts,
  type GirthPart,
  type Girths,
} from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { isInRange, LENGTH_RANGE_CM } from '@bht/domain/validation';
import { omit, pickBy } from 'es-toolkit/object';
import { useState } from 'react';

interface GirthsDraft {
  parts: GirthPart[];
  selected: GirthPart;
  /** The next part without a value. */
  nextPart: GirthPart | undefined;
  /** As typed, so a value may be NaN or out of range. */
  girths: Girths;
  validGirths: Girths;
  invalidParts: GirthPart[];
  selectPart: (part: GirthPart) => void;
  typeGirth: (girthCm: number | null) => void;
  /** Fills in the selected part and moves on to the next. */
  captureGirth: (girthCm: number) => void;
}

export function useGirthsDraft(
  profile: Profile,
  initialGirths: Girths,
  initialPart: GirthPart = 'waist',
): GirthsDraft {
  const parts = listGirthParts(profile, initialGirths);
  const [{ selected, girths }, setState] = useState({
    selected: initialPart,
    girths: initialGirths,
  });
  const validGirths = pickBy(
    girths,
    (girthCm) => girthCm !== undefined && isInRange(girthCm, LENGTH_RANGE_CM),
  );
  return {
    parts,
    selected,
    girths,
    validGirths,
    nextPart: findNextPart(parts, selected, girths),
    invalidParts: GIRTH_PARTS.filter((part) => part in girths && !(part in validGirths)),
    selectPart: (part) => setState({ girths, selected: part }),
    typeGirth: (girthCm) =>
      setState({
        selected,
        girths: girthCm === null ? omit(girths, [selected]) : { ...girths, [selected]: girthCm },
      }),
    captureGirth: (girthCm) =>
      setState((state) => ({
        girths: { ...state.girths, [state.selected]: girthCm },
        selected: findNextPart(parts, state.selected, state.girths) ?? state.selected,
      })),
  };
}
