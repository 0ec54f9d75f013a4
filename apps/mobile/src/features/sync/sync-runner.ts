import { useEffect } from 'react';
import {
  ACCOUNT,
  deleteUnreferencedPhotos,
  useServices,
  useTaskLoop,
  type Topic,
} from '../../data';

const RECORD_TRIGGERS: Topic[] = ['localEdit', ACCOUNT.key];
const PHOTO_TRIGGERS: Topic[] = ['outbox', ACCOUNT.key];

export function SyncRunner(): null {
  const services = useServices();
  useTaskLoop(services.recordSync, RECORD_TRIGGERS);
  useTaskLoop(services.photoUpload, PHOTO_TRIGGERS);
  useEffect(() => {
    deleteUnreferencedPhotos(services).catch(services.monitoring.reportError);
  }, [services]);
  return null;
}
