import type { Settings } from '@bht/domain/profiles';
import { saveSettings, useCommand, useSettings, type Services } from '../../data';

export function changeSettings({ store }: Services, patch: Partial<Settings>): Promise<void> {
  return store.write((writer) => saveSettings(writer, patch));
}

/** Returns props to spread on the control of one account setting. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): { value: Settings[Name]; onChange: (value: Settings[Name]) => void } {
  const change = useCommand(changeSettings, { allowsConcurrentRuns: true });
  return { value: useSettings()[name], onChange: (value) => change.run({ [name]: value }) };
}
