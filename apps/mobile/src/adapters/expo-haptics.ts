import { noop } from 'es-toolkit/function';
import type * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '../ports/system';

export function createHaptics(library: typeof ExpoHaptics): Haptics {
  return {
    playSuccess() {
      library.notificationAsync(library.NotificationFeedbackType.Success).catch(noop);
    },
  };
}
