import { BLUETOOTH_CATEGORY, sanitizeEvent } from '@bht/domain/monitoring';
import type * as Sentry from '@sentry/react-native';
import type { Monitoring } from '../ports/monitoring';

const EXCLUDED_INTEGRATIONS = new Set(['Breadcrumbs', 'ExpoContext', 'HttpContext']);

// Native crash reports skip `beforeSend`. These options are absent from the typings but reach the iOS SDK.
const NATIVE_OPTIONS = { enableNetworkBreadcrumbs: false, enableAutoBreadcrumbTracking: false };

/** Without a `dsn` the SDK stays off. */
export function createSentryMonitoring(
  library: Pick<typeof Sentry, 'init' | 'captureException' | 'addBreadcrumb'>,
  dsn: string | undefined,
): Monitoring {
  library.init({
    ...NATIVE_OPTIONS,
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    integrations: (defaults) => defaults.filter(({ name }) => !EXCLUDED_INTEGRATIONS.has(name)),
    beforeBreadcrumb: (breadcrumb) =>
      breadcrumb.category === BLUETOOTH_CATEGORY ? breadcrumb : null,
    beforeSend: sanitizeEvent,
  });
  return {
    reportError: (error) => void library.captureException(error),
    recordBluetoothFailure: (failure, protocol = 'none') =>
      library.addBreadcrumb({
        category: BLUETOOTH_CATEGORY,
        level: 'warning',
        message: `${failure} (${protocol})`,
      }),
  };
}
