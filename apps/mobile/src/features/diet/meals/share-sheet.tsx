import { sumItems, type MealItem } from '@bht/domain/diet';
import type { Profile } from '@bht/domain/profiles';
import { useState, type ReactNode } from 'react';
import { Button, Card, Segmented, Sheet, useSheetDiscardGuard } from '../../../ui';
import { ProfileRow } from '../../profiles';
import { formatKcal } from '../format-diet';
import { t } from '../strings';
import type { Portion } from './log-commands';

const PORTION_OPTIONS = [
  { value: 0, label: t('noPortion') },
  { value: 0.5, label: '½' },
  { value: 0.75, label: '¾' },
  { value: 1, label: '1' },
  { value: 1.5, label: '1½' },
];

interface ShareSheetProps {
  people: Profile[];
  items: MealItem[];
  onShare: (portions: Portion[]) => void;
  /** Also called before `onShare`. */
  onClose: () => void;
}

export function ShareSheet({ people, items, onShare, onClose }: ShareSheetProps): ReactNode {
  const [factorsById, setFactorsById] = useState<Record<string, number>>({});
  const { kcal } = sumItems(items);
  const portions = Object.entries(factorsById)
    .map(([profileId, factor]) => ({ profileId, factor }))
    .filter(({ factor }) => factor > 0);
  const { discardPrompt, requestClose } = useSheetDiscardGuard(portions.length > 0, onClose);

  return (
    <Sheet
      title={t('alsoFor')}
      subtitle={t('alsoForHint')}
      tone="diet"
      onClose={requestClose}
      footer={
        <Button
          grow
          disabled={portions.length === 0}
          label={
            portions.length > 0 ? t('shareWith', { count: portions.length }) : t('choosePortion')
          }
          onPress={() => {
            onClose();
            onShare(portions);
          }}
        />
      }
    >
      {people.map((profile) => {
        const factor = factorsById[profile.id] ?? 0;
        return (
          <Card key={profile.id} gap={0} style={{ paddingTop: 4, paddingBottom: 12 }}>
            <ProfileRow
              profile={profile}
              caption={factor > 0 ? formatKcal(kcal * factor) : t('notIncluded')}
            />
            <Segmented
              label={t('portionFor', { name: profile.name })}
              options={PORTION_OPTIONS}
              value={factor}
              onChange={(value) => setFactorsById({ ...factorsById, [profile.id]: value })}
            />
          </Card>
        );
      })}
      {discardPrompt}
    </Sheet>
  );
}
