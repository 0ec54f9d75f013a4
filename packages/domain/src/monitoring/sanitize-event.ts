import type { ErrorEvent, Exception, StackFrame } from '@sentry/core';
import { pick } from 'es-toolkit/object';

export const BLUETOOTH_CATEGORY = 'bluetooth';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const SCRIPT_PATH_PATTERN = /\.([cm]?[jt]sx?|(js)?bundle|hbc)$/;

function sanitizeException({ type = '', value = '', stacktrace, mechanism }: Exception): Exception {
  // A line of a multi-line message can be parsed as a frame.
  const isCodeFrame = ({ filename = '' }: StackFrame): boolean =>
    SCRIPT_PATH_PATTERN.test(filename) && !value.includes(filename);
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(isCodeFrame)
        .map((frame) => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app'])),
    },
  };
}

/** Rebuilds `event` from an allow-list. Messages are dropped, because they can quote any value. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: {
      os: os && pick(os, ['name', 'version']),
      device: device && pick(device, ['model']),
    },
    exception: { values: event.exception?.values?.map(sanitizeException) },
    breadcrumbs: event.breadcrumbs
      ?.filter(({ category }) => category === BLUETOOTH_CATEGORY)
      .map((breadcrumb) => pick(breadcrumb, ['category', 'level', 'message', 'timestamp'])),
  };
}
