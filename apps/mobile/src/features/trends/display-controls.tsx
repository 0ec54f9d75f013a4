import { TREND_PERIODS } from '@bht/domain/trends';
import type { ReactNode } from 'react';
import { Column, Row, Segmented, Text, type ChoiceProps } from '../../ui';
import { useSetting } from '../profiles';
import { GRAPH_STYLE_OPTIONS } from './graph-style-row';
import { t } from './strings';
import type { TrendView } from './use-trend-view';

const SHOW_OPTIONS = [
  { value: false, label: t('records') },
  { value: true, label: t('averages') },
];
const PERIOD_OPTIONS = TREND_PERIODS.map((period) => ({
  value: period,
  label: t(`period.${period}`),
}));

function CaptionedChoice<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Column style={{ flexGrow: 1 }}>
      <Text variant="caption" color="muted" style={{ paddingLeft: 12 }}>
        {props.label}
      </Text>
      <Segmented {...props} />
    </Column>
  );
}

export function DisplayControls({
  view: { period, selectPeriod },
}: {
  view: TrendView;
}): ReactNode {
  const graphStyle = useSetting('graphStyle');
  return (
    <Column>
      <Row wrap style={{ columnGap: 8 }}>
        <CaptionedChoice
          label={t('show')}
          options={SHOW_OPTIONS}
          value={period !== null}
          onChange={(showsAverages) => selectPeriod(showsAverages ? (period ?? 'week') : null)}
        />
        <CaptionedChoice label={t('style')} options={GRAPH_STYLE_OPTIONS} {...graphStyle} />
      </Row>
      {period && (
        <Segmented
          label={t('period')}
          options={PERIOD_OPTIONS}
          value={period}
          onChange={selectPeriod}
        />
      )}
    </Column>
  );
}
