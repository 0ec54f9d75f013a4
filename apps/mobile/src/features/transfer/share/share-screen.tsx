import type { Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { CSV_KINDS, type CsvKind } from '@bht/domain/transfer';
import { xor } from 'es-toolkit/array';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import { startTransition, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommand, useStoreQuery, useToday, type Services } from '../../../data';
import type { Routes } from '../../../navigation';
import {
  Button,
  CalendarSheet,
  DeletedScreen,
  EmptyState,
  formatFullDay,
  IconButton,
  ListCard,
  RADIUS,
  Screen,
  ScreenHeader,
  SwitchRow,
  Text,
} from '../../../ui';
import { useProfile, useUnits } from '../../profiles';
import { getKindDisplay } from '../kind-display';
import { t } from '../strings';
import { DayCard } from './day-card';
import { loadCardSections } from './load-card-sections';

const INITIALLY_HIDDEN_KINDS: CsvKind[] = ['bodyRecord', 'measureRecord', 'emotionEntry'];

async function shareCard(
  { captureView, sharing }: Services,
  { cardRef, day }: { cardRef: RefObject<View | null>; day: Day },
): Promise<void> {
  const bytes = await captureView(cardRef);
  await sharing.shareFile({ name: `my-day-${day}.png`, mimeType: 'image/png', bytes });
}

function CardComposer({ profile, initialDay }: { profile: Profile; initialDay: Day }): ReactNode {
  const today = useToday();
  const units = useUnits(profile);
  const [day, setDay] = useState(initialDay);
  const [hiddenKinds, setHiddenKinds] = useState(INITIALLY_HIDDEN_KINDS);
  const [showsName, setShowsName] = useState(true);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const cardRef = useRef<View>(null);
  const share = useCommand(shareCard);
  const sections = useStoreQuery({
    key: ['cardSections', profile.id, day, units],
    topics: [...CSV_KINDS, 'habit'],
    load: (store) => loadCardSections(store, { profileId: profile.id, day, units }),
  });
  const shownSections = sections.filter(({ kind }) => !hiddenKinds.includes(kind));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shareDay')}
          subtitle={formatFullDay(day, today)}
          actions={
            <IconButton
              icon={CalendarDays}
              label={t('pickDay')}
              onPress={() => setIsCalendarOpen(true)}
            />
          }
        />
      }
      footer={
        <Button
          grow
          icon={Share}
          label={t('shareImage')}
          disabled={shownSections.length === 0}
          busy={share.isPending}
          onPress={() => share.run({ cardRef, day })}
        />
      }
    >
      {sections.length === 0 ? (
        <EmptyState icon={Share} title={t('emptyDayTitle')} message={t('emptyDayMessage')} />
      ) : (
        <>
          <View role="group" aria-label={t('cardPreview')} style={styles.preview}>
            {/* Android removes a layout-only view unless `collapsable` is false, and cannot then capture it. */}
            <View ref={cardRef} collapsable={false}>
              <DayCard
                day={day}
                name={showsName ? profile.name : undefined}
                sections={shownSections}
              />
            </View>
          </View>
          <ListCard>
            {sections.map(({ kind }) => (
              <SwitchRow
                key={kind}
                {...getKindDisplay(kind)}
                value={!hiddenKinds.includes(kind)}
                onChange={() => setHiddenKinds(xor(hiddenKinds, [kind]))}
              />
            ))}
            <SwitchRow
              icon={UserRound}
              title={t('showName')}
              value={showsName}
              onChange={setShowsName}
            />
          </ListCard>
          <Text variant="caption" color="muted" align="center">
            {t('memoPromise')}
          </Text>
        </>
      )}
      {isCalendarOpen && (
        <CalendarSheet
          value={day}
          today={today}
          onSelect={(selected) => startTransition(() => setDay(selected))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ShareScreen({ profileId, day }: Routes['Share']): ReactNode {
  const profile = useProfile(profileId);
  return profile ? (
    <CardComposer profile={profile} initialDay={day} />
  ) : (
    <DeletedScreen title={t('shareDay')} />
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
