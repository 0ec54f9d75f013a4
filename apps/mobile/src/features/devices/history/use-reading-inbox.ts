import { useMemo } from 'react';
import { useServices } from '../../../data';
import {
  receiveLiveReading,
  receiveStoredReading,
  saveReading,
  UNASSIGNED_READINGS,
} from '../../body';
import { createReadingInbox, type ReadingInbox } from './reading-inbox';

export function useReadingInbox(): ReadingInbox {
  const services = useServices();
  return useMemo(
    () =>
      createReadingInbox(services, {
        receiveLiveReading,
        receiveStoredReading,
        saveReading,
        UNASSIGNED_READINGS,
      }),
    [services],
  );
}
