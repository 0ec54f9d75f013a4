import * as echarts from 'echarts';
import { expect, test } from 'vitest';
import { PALETTES } from '../theme/tokens';
import { createChartLayout, toPixelY } from './chart-layout';
import { createChartOption } from './chart-option';

const SIZE = { width: 300, height: 200 };
const { surfaces, tones } = PALETTES.light;

function buildChart(shape, values, fields) {
  const data = {
    main: { shape, points: values.map((y, x) => ({ x, y })) },
    viewport: { min: 0, max: values.length },
    graphStyle: 'latest',
    ...fields,
  };
  return { data, layout: createChartLayout(data, { ...SIZE, decimals: 1 }) };
}

function renderLinePath({ data, layout }) {
  const chart = echarts.init(null, null, { ...SIZE, renderer: 'svg', ssr: true });
  chart.setOption(
    createChartOption(data, layout, { colors: { ...surfaces, ...tones.body }, tones }),
  );
  const svg = chart.renderToSVGString();
  chart.dispose();
  return /<path d="([^"]+)" fill="none"/.exec(svg)[1];
}

test('a line’s axis fits its data', () => {
  expect(buildChart('line', [70, 72]).layout.valueAxis).toMatchObject({ min: 70, max: 72 });
});

test.each([{ values: [1800, 2000] }, { values: [0, 0] }])(
  'bars of $values start at zero',
  ({ values }) => {
    expect(buildChart('bar', values).layout.valueAxis.min).toBe(0);
  },
);

test.each([
  { goalY: 69, expected: 69 },
  { goalY: 50, expected: 70 },
])('with a goal of $goalY the axis starts at $expected', ({ goalY, expected }) => {
  expect(buildChart('line', [70, 72], { goal: { y: goalY } }).layout.valueAxis.min).toBe(expected);
});

test('the smooth curve does not overshoot a step', () => {
  const chart = buildChart('line', [70, 70, 70.1, 75, 75, 74.9]);
  const pixelYs = renderLinePath(chart)
    .match(/-?[\d.]+/g)
    .filter((_, index) => index % 2 === 1);
  expect([Math.min(...pixelYs), Math.max(...pixelYs)]).toEqual(
    [75, 70].map((y) => toPixelY(chart.layout, y)),
  );
});

test.each([
  { graphStyle: 'latest', expected: 'MCCMC' },
  { graphStyle: 'classic', expected: 'MLLML' },
])('the $graphStyle line breaks at a gap', ({ graphStyle, expected }) => {
  const path = renderLinePath(buildChart('line', [70, 71, 70, null, 72, 71], { graphStyle }));
  expect(path.replace(/[^A-Z]/g, '')).toBe(expected);
});
