export type BatchLoad = <Result>(load: Promise<Result>) => Promise<Result>;

/**
 * Makes overlapping loads settle together. React renders a suspended screen again each time one
 * of its queries settles, so fifteen queries would otherwise cost fifteen renders.
 */
export function createLoadBatcher(): BatchLoad {
  const pendingLoads = new Set<Promise<unknown>>();
  return (load) => {
    pendingLoads.add(load);
    return load.finally(() => {
      pendingLoads.delete(load);
      return Promise.allSettled(pendingLoads);
    });
  };
}
