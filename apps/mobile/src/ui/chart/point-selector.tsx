import { minBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import type { ChartPan, PlottedPoint, PointDescription } from './chart-data';
import { toPixelX, type ChartLayout } from './chart-layout';
import { ChartReadout } from './chart-readout';
import { GestureSurface } from './gesture-surface';

interface PointSelectorProps {
  layout: ChartLayout;
  points: PlottedPoint[];
  describePoint: (point: PlottedPoint) => PointDescription | undefined;
  pan: ChartPan | undefined;
  children: ReactNode;
}

/** Shows the point nearest to a tap or a held finger. It stays selected after the finger lifts. */
export function PointSelector({
  layout,
  points,
  describePoint,
  pan,
  children,
}: PointSelectorProps): ReactNode {
  const [selectedX, setSelectedX] = useState<number>();
  const selected = points.findLast(({ x }) => x === selectedX);
  const description = selected && describePoint(selected);

  function selectNearest(pixelX: number | undefined): void {
    const nearest =
      pixelX === undefined
        ? undefined
        : minBy(points, ({ x }) => Math.abs(toPixelX(layout, x) - pixelX));
    setSelectedX(nearest?.x);
  }

  return (
    <>
      <GestureSurface layout={layout} pan={pan} onPoint={selectNearest}>
        {children}
      </GestureSurface>
      {description && (
        <ChartReadout layout={layout} x={selected.x} y={selected.y} {...description} />
      )}
    </>
  );
}
