import type { BodyRecord } from './body-record';

type MetricFields = Pick<BodyRecord, 'metrics' | 'withheldMetrics'>;

/**
 * What a scale computed for one person is wrong for any other. It is withheld and not dropped, so
 * that undoing a move restores it. Call this whenever a reading gets an owner.
 */
export function partitionMetrics({
  profileId,
  metricsProfileId = profileId,
  metrics,
  withheldMetrics = {},
}: MetricFields & Pick<BodyRecord, 'profileId' | 'metricsProfileId'>): MetricFields {
  if (profileId === metricsProfileId)
    return { metrics: { ...withheldMetrics, ...metrics }, withheldMetrics: undefined };
  const isWithheld = Object.keys(withheldMetrics).length > 0;
  return isWithheld ? { metrics, withheldMetrics } : { metrics: {}, withheldMetrics: metrics };
}
