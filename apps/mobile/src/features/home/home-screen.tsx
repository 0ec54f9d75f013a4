import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Boundary, CARD_GAP, Column, ErrorGuard, Row, Screen, useWindowLayout } from '../../ui';
import { filterForProfile, useFeatures, type HomeCard, type HomeCardProps } from '../feature';
import { useSelection } from '../profiles';
import { HomeHeader } from './home-header';
import { HomeWeekStrip } from './home-week-strip';

const HomeCards = memo(function HomeCards({
  section,
  ...cardProps
}: HomeCardProps & Pick<HomeCard, 'section'>): ReactNode {
  const { shouldStackCards } = useWindowLayout();
  const cards = useFeatures()
    .flatMap(({ homeCards = [] }) => homeCards)
    .filter((card) => card.section === section);

  return filterForProfile(cards, cardProps.profile).map(({ id, Component }) => {
    const card = (
      <ErrorGuard key={id}>
        <Component {...cardProps} />
      </ErrorGuard>
    );
    if (section !== 'grid') return card;
    return (
      <View key={id} style={{ flexGrow: 1, flexBasis: shouldStackCards ? '100%' : '40%' }}>
        {card}
      </View>
    );
  });
});

/** These are below the fold and slower to load, so they follow a change of day after the cards above. */
function BottomCards({ profile, day }: HomeCardProps): ReactNode {
  const [loadedDay, setLoadedDay] = useState(day);
  // `useDeferredValue` does not defer within a transition, and the day changes in one.
  useEffect(() => startTransition(() => setLoadedDay(day)), [day]);
  const isStale = loadedDay !== day;
  return (
    <Column gap={CARD_GAP} aria-busy={isStale} style={isStale && { pointerEvents: 'none' }}>
      <HomeCards section="bottom" profile={profile} day={loadedDay} />
    </Column>
  );
}

export function HomeScreen(): ReactNode {
  const { profile, day } = useSelection();
  return (
    <Screen header={<HomeHeader />}>
      <ErrorGuard>
        <HomeWeekStrip />
      </ErrorGuard>
      <HomeCards section="top" profile={profile} day={day} />
      <Row wrap gap={CARD_GAP} align="stretch">
        <HomeCards section="grid" profile={profile} day={day} />
      </Row>
      <Boundary key={profile.id}>
        <BottomCards profile={profile} day={day} />
      </Boundary>
    </Screen>
  );
}
