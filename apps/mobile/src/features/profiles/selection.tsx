import type { Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { createContext, startTransition, use, useMemo, useState, type ReactNode } from 'react';
import { definePreference, usePreference, useServices, useToday } from '../../data';
import { showFailureToast } from '../../ui';
import { useActiveProfiles } from './queries';

const ACTIVE_PROFILE_ID = definePreference<string | null>('activeProfileId', null);

/** Whose records, and which day's, the app is showing. */
interface Selection {
  profile: Profile;
  /** Follows the clock until the user picks an earlier day. */
  day: Day;
  today: Day;
  selectProfile: (profileId: string) => void;
  selectDay: (day: Day) => void;
}

const SelectionContext = createContext<Selection | null>(null);

interface SelectionProviderProps {
  /** Rendered in place of `children` while the account has no active profile. */
  withoutProfile: ReactNode;
  children: ReactNode;
}

export function SelectionProvider({ withoutProfile, children }: SelectionProviderProps): ReactNode {
  const { store } = useServices();
  const today = useToday();
  const profiles = useActiveProfiles();
  const [profileId, setProfileId] = useState(usePreference(ACTIVE_PROFILE_ID));
  const [pickedDay, setPickedDay] = useState<Day | null>(null);
  const profile = profiles.find(({ id }) => id === profileId) ?? profiles[0];

  // A transition keeps the current screen visible while the next selection's queries load.
  const selection = useMemo(
    (): Selection | undefined =>
      profile && {
        profile,
        today,
        day: pickedDay ?? today,
        selectDay: (day) => startTransition(() => setPickedDay(day < today ? day : null)),
        selectProfile(id) {
          startTransition(() => setProfileId(id));
          store
            .write((writer) => writer.setPreference(ACTIVE_PROFILE_ID, id))
            .catch(showFailureToast);
        },
      },
    [profile, today, pickedDay, store],
  );
  return selection ? (
    <SelectionContext value={selection}>{children}</SelectionContext>
  ) : (
    withoutProfile
  );
}

export function useSelection(): Selection {
  const selection = use(SelectionContext);
  if (!selection) throw new Error('useSelection requires a SelectionProvider ancestor');
  return selection;
}
