import type { GirthPart } from '@bht/domain/body';

export const FIGURE_WIDTH = 120;
export const ROW_HEIGHT = 48;

export interface PartMarker {
  part: GirthPart;
  /** Where the part's button is, beside the figure. */
  side: 'left' | 'right';
  rowIndex: number;
  /** The tape around the part. Its start is the end nearer to the button. */
  tape: { x1: number; y1: number; x2: number; y2: number };
}

export interface Figure {
  rowCount: number;
  /** Filled outlines, and limbs as strokes with round ends. */
  shapes: { d: string; strokeWidth: number; isFilled?: boolean }[];
  markers: PartMarker[];
}

/** Drawn as in a mirror: the left arm is on the left. */
export const PERSON_FIGURE: Figure = {
  rowCount: 5,
  shapes: [
    { d: 'M60 19v3', strokeWidth: 27 },
    { d: 'M60 30v18', strokeWidth: 12 },
    {
      d: 'M42 50h36c3 14-1 26-3 42-1 12 5 22 5 36H40c0-14 6-24 5-36-2-16-6-28-3-42z',
      strokeWidth: 6,
      isFilled: true,
    },
    { d: 'M39 54c-8 3-11 22-15 40M81 54c8 3 11 22 15 40', strokeWidth: 13 },
    { d: 'M24 94l-7 40M96 94l7 40', strokeWidth: 10 },
    { d: 'M48 128l-1 44M72 128l1 44', strokeWidth: 21 },
    { d: 'M47 172l-1 32M73 172l1 32', strokeWidth: 16 },
    { d: 'M46 204v26l-6 2M74 204v26l6 2', strokeWidth: 11 },
  ],
  markers: [
    { part: 'neck', side: 'right', rowIndex: 0, tape: { x1: 67, y1: 41, x2: 53, y2: 41 } },
    { part: 'chest', side: 'left', rowIndex: 0, tape: { x1: 40, y1: 67, x2: 80, y2: 67 } },
    { part: 'waist', side: 'left', rowIndex: 2, tape: { x1: 42, y1: 97, x2: 78, y2: 97 } },
    { part: 'hip', side: 'right', rowIndex: 2, tape: { x1: 83, y1: 123, x2: 37, y2: 123 } },
    { part: 'leftArm', side: 'left', rowIndex: 1, tape: { x1: 21, y1: 77, x2: 33, y2: 80 } },
    { part: 'rightArm', side: 'right', rowIndex: 1, tape: { x1: 99, y1: 77, x2: 87, y2: 80 } },
    { part: 'leftThigh', side: 'left', rowIndex: 3, tape: { x1: 38, y1: 149, x2: 56, y2: 149 } },
    { part: 'rightThigh', side: 'right', rowIndex: 3, tape: { x1: 82, y1: 149, x2: 64, y2: 149 } },
    { part: 'calf', side: 'right', rowIndex: 4, tape: { x1: 81, y1: 197, x2: 66, y2: 197 } },
  ],
};

export const PET_FIGURE: Figure = {
  rowCount: 3,
  shapes: [
    { d: 'M24 48h2', strokeWidth: 30 },
    { d: 'M13 40l1-14 10 9zM28 35l9-9 1 14z', strokeWidth: 3, isFilled: true },
    { d: 'M28 54l14 18', strokeWidth: 22 },
    { d: 'M48 76h40', strokeWidth: 34 },
    { d: 'M41 84v34M54 84v34M82 84v34M96 84v34', strokeWidth: 9 },
    { d: 'M100 68c14-6 4-24 13-34', strokeWidth: 7 },
  ],
  markers: [
    { part: 'neck', side: 'left', rowIndex: 1, tape: { x1: 25, y1: 68, x2: 43, y2: 55 } },
    { part: 'chest', side: 'right', rowIndex: 0, tape: { x1: 60, y1: 59, x2: 60, y2: 93 } },
    { part: 'waist', side: 'right', rowIndex: 2, tape: { x1: 76, y1: 93, x2: 76, y2: 59 } },
  ],
};
