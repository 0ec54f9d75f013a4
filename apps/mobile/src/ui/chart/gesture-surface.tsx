import { clamp } from 'es-toolkit/math';
import { createContext, memo, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ChartPan } from './chart-data';
import { TICK_LABELS_HEIGHT, type ChartLayout } from './chart-layout';

const HOLD_DELAY_MS = 250;
const DRAG_THRESHOLD = 8;

interface GestureSurfaceProps {
  layout: ChartLayout;
  pan: ChartPan | undefined;
  /** Receives the position of a tap or a held finger, and undefined when a drag starts. */
  onPoint: (pixelX: number | undefined) => void;
  children: ReactNode;
}

const TranslateXContext = createContext(0);

function TranslatedContent({ children }: { children: ReactNode }): ReactNode {
  const translateX = use(TranslateXContext);
  return <View style={[styles.content, { transform: [{ translateX }] }]}>{children}</View>;
}

// Memoized, because each render of a GestureDetector reconfigures its native handlers.
const ChartGestures = memo(function ChartGestures({
  layout,
  pan,
  onPoint,
  onDrag,
  children,
}: GestureSurfaceProps & { onDrag: (shift: number) => void }): ReactNode {
  const { width, height, pixelsPerUnit } = layout;
  const { min, max } = pan?.limits ?? { min: 0, max: 0 };
  const toShift = (translationX: number): number =>
    clamp(-clamp(translationX, -width, width) / pixelsPerUnit, min, max);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(pan !== undefined)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onStart(() => onPoint(undefined))
    .onUpdate(({ translationX }) => onDrag(toShift(translationX)))
    .onEnd(({ translationX }) => {
      const wholeShift = Math.round(toShift(translationX));
      onDrag(wholeShift);
      if (wholeShift !== 0) pan?.onShift(wholeShift);
    });
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(({ x }) => onPoint(x))
    .onUpdate(({ x }) => onPoint(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onPoint(x));

  return (
    <GestureDetector gesture={Gesture.Race(drag, scrub, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.window, { width, height: height + TICK_LABELS_HEIGHT }]}
      >
        <TranslatedContent>{children}</TranslatedContent>
      </View>
    </GestureDetector>
  );
});

/** A drag translates `children` without rendering them again, so its cost is the same for any data. */
export function GestureSurface(props: GestureSurfaceProps): ReactNode {
  const { pixelsPerUnit, drawnRange } = props.layout;
  const [shift, setShift] = useState(0);
  const [shiftOrigin, setShiftOrigin] = useState(drawnRange.min);
  // The translation stays after a drag until the new viewport has been drawn.
  if (shiftOrigin !== drawnRange.min) {
    setShiftOrigin(drawnRange.min);
    setShift(0);
  }
  return (
    <TranslateXContext value={-shift * pixelsPerUnit}>
      <ChartGestures {...props} onDrag={setShift} />
    </TranslateXContext>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
