import { useNavigator } from '../../navigation';
import { useSelection } from '../profiles';

/** The graph shows the selected profile, which a reassigned reading's owner may not be. */
export function useOpenTrend(profileId: string): (metricId: string) => void {
  const { open } = useNavigator();
  const { selectProfile } = useSelection();
  return (metricId) => {
    selectProfile(profileId);
    open('Trend', { metricId });
  };
}
