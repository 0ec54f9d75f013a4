import type { Feature } from '../feature';
import { GraphStyleRow } from './graph-style-row';
import { TrendScreen } from './trend-screen';

export { TrendPanel } from './trend-panel';
export { TrendExplorer, TrendPane } from './trend-screen';

export const trendsFeature: Feature = {
  name: 'trends',
  screens: { Trend: TrendScreen },
  settingsRows: [{ id: 'graphStyle', section: 'preferences', Component: GraphStyleRow }],
};
