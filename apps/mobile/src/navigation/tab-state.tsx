import { createContext, use, useMemo, useState, type ReactNode } from 'react';

interface TabState {
  values: Readonly<Record<string, unknown>>;
  setValue: (key: string, value: unknown) => void;
}

const TabStateContext = createContext<TabState | null>(null);

export function TabStateProvider({ children }: { children: ReactNode }): ReactNode {
  const [values, setValues] = useState<TabState['values']>({});
  const tabState = useMemo<TabState>(
    () => ({
      values,
      setValue: (key, value) => setValues((previous) => ({ ...previous, [key]: value })),
    }),
    [values],
  );
  return <TabStateContext value={tabState}>{children}</TabStateContext>;
}

/** Like `useState`, but survives the remount of a tab's screen when it moves to or from the list pane. */
export function useTabState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const tabState = use(TabStateContext);
  if (!tabState) throw new Error('useTabState requires a TabStateProvider');
  const value = (tabState.values[key] as Value | undefined) ?? initialValue;
  return [value, (nextValue) => tabState.setValue(key, nextValue)];
}
