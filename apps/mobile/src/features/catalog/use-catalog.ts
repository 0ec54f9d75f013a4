import type { Catalog, CatalogItem } from '@bht/domain/catalog';
import { useQuery } from '@tanstack/react-query';
import { usePreference, useServices } from '../../data';
import { downloadCatalog, getCatalogCache } from './catalog-cache';

const REFRESH_INTERVAL_MS = 15 * 60_000;

export interface CatalogState<Item> {
  /** The last download, or the bundled items before the first one. */
  items: readonly Item[];
  /** `unreachable` means that the last download failed. */
  status: 'loading' | 'current' | 'unreachable';
  refresh: () => void;
}

/** Returns local items at once, and downloads on mount, on foreground and on reconnect. */
export function useCatalog<Item extends CatalogItem>(catalog: Catalog<Item>): CatalogState<Item> {
  const services = useServices();
  const cachedItems = usePreference(getCatalogCache(catalog));
  const { isError, refetch } = useQuery({
    queryKey: ['catalogDownload', catalog.path],
    queryFn: () => downloadCatalog(services, catalog).then(() => null),
    staleTime: 0,
    refetchOnReconnect: true,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const cacheStatus = cachedItems ? 'current' : 'loading';
  return {
    items: cachedItems ?? catalog.bundledItems,
    status: isError ? 'unreachable' : cacheStatus,
    refresh: () => void refetch(),
  };
}
