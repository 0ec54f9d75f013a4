import type { ChartRenderer } from '@bht/mobile/src/ports/charts';
import type { SVGVNode } from 'zrender/lib/svg/core.js';
import SVGPainter from 'zrender/lib/svg/Painter.js';

/** The part of `SvgChart`'s ref through which a painter draws. */
interface SvgChartHandle {
  elm: { patch(previous: null, next: SVGVNode): void };
}

type PainterArguments = ConstructorParameters<typeof SVGPainter>;

// The app handles gestures itself, so zrender gets a viewport that listens to nothing.
const INERT_VIEWPORT = { addEventListener() {}, removeEventListener() {}, style: {} };

/** The library's own painter assumes that there is no DOM, and throws in a browser. */
class BrowserPainter extends SVGPainter {
  private readonly chart: SvgChartHandle;

  constructor(...[root, storage, options]: PainterArguments) {
    super(null as never, storage, options);
    this.root = root;
    this.chart = root as unknown as SvgChartHandle;
  }

  override getViewportRoot(): HTMLElement {
    return INERT_VIEWPORT as unknown as HTMLElement;
  }

  override refresh(): void {
    this.chart.elm.patch(null, this.renderToVNode({ willUpdate: true }));
  }
}

// ECharts bundles its own copy of zrender's types, which does not match the package's.
export const browserRenderer: ChartRenderer = (registers) =>
  registers.registerPainter('svg', BrowserPainter as never);
