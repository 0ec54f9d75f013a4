import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Boundary, CARD_GAP, Row, Screen, useWindowLayout } from '../../ui';
import { useFeatures, type HomeCard } from '../feature';
import { useSelection } from '../profiles';
import { HomeHeader } from './home-header';
import { HomeWeekStrip } from './home-week-strip';

function useHomeCards(section: HomeCard['section']): HomeCard[] {
  const { profile } = useSelection();
  return useFeatures()
    .flatMap(({ homeCards = [] }) => homeCards)
    .filter((card) => card.section === section && (card.appliesToPets || profile.type !== 'pet'));
}

function FullWidthCards({ section }: { section: 'top' | 'bottom' }): ReactNode {
  const { profile, day } = useSelection();
  return useHomeCards(section).map(({ id, Component }) => (
    <Component key={id} profile={profile} day={day} />
  ));
}

function CardGrid(): ReactNode {
  const { profile, day } = useSelection();
  const { shouldStackCards } = useWindowLayout();
  const cards = useHomeCards('grid');
  return (
    <Row wrap gap={CARD_GAP} align="stretch">
      {cards.map(({ id, Component }) => (
        <View key={id} style={{ flexGrow: 1, flexBasis: shouldStackCards ? '100%' : '40%' }}>
          <Component profile={profile} day={day} />
        </View>
      ))}
    </Row>
  );
}

export function HomeScreen(): ReactNode {
  const { profile } = useSelection();
  return (
    <Screen header={<HomeHeader />}>
      <HomeWeekStrip />
      <FullWidthCards section="top" />
      <CardGrid />
      {/* These are below the fold and slower to load, so the cards above do not wait for them. */}
      <Boundary key={profile.id}>
        <FullWidthCards section="bottom" />
      </Boundary>
    </Screen>
  );
}
