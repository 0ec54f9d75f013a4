import { useQuery } from '@tanstack/react-query';
import { ACCOUNT, loadPhoto, useServices } from '../../data';
import type { PhotoSource } from '../../ports/photos';

const DOWNLOAD_RETRY_MS = 10_000;

/** Null while the photo is loading, or cannot be downloaded yet. */
export function usePhotoUri(mediaId: string | null | undefined): string | null {
  const services = useServices();
  const { data = null } = useQuery({
    queryKey: ['photoUri', mediaId],
    queryFn: () => (mediaId ? loadPhoto(services, mediaId) : null),
    meta: { topics: [ACCOUNT.key] },
    // The phone that took the photo may not have uploaded it yet.
    refetchInterval: ({ state }) => state.status === 'error' && DOWNLOAD_RETRY_MS,
  });
  return data;
}

export function useDeniedSources(): { deniedSources: PhotoSource[]; refresh: () => void } {
  const { photoPicker } = useServices();
  const { data = [], refetch } = useQuery({
    queryKey: ['deniedPhotoSources'],
    queryFn: () => photoPicker.listDeniedSources(),
    staleTime: 0,
  });
  return { deniedSources: data, refresh: () => void refetch() };
}
