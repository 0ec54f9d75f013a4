export interface ChartsPorts {}
