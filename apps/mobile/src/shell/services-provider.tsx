import { useSuspenseQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createServices, ServicesContext, TodayProvider } from '../data';
import type { Ports } from '../ports';
import { reloadQueriesOnChange } from './query-client';

/** Opening is a query, so that the boundary's "Try again" repeats it after a failure. */
export function ServicesProvider({
  ports,
  children,
}: {
  ports: Ports;
  children: ReactNode;
}): ReactNode {
  const { data } = useSuspenseQuery({
    queryKey: ['services'],
    gcTime: Infinity,
    structuralSharing: false,
    queryFn: async ({ client }) => {
      const services = await createServices(ports);
      reloadQueriesOnChange(client, services.store);
      return services;
    },
  });
  return (
    <ServicesContext value={data}>
      <TodayProvider>{children}</TodayProvider>
    </ServicesContext>
  );
}
