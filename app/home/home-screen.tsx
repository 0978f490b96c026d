import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import type { HomeTabRoutes } from '@/app/navigation/routes';
import { WhileDayLasts } from '@/components/day/day-notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useChild } from '@/hooks/use-child';
import { useMayNotReadYet } from '@/hooks/use-voice';
import { useHomeQuery } from '@/lib/api/courses';
import { ContinueCard } from './continue-card';
import { CourseTiles } from './course-tiles';
import { DialogueCard } from './dialogue-card';
import { Greeting } from './greeting';
import { HomeGuide } from './home-guide';
import { TextbookCard } from './textbook-card';
import { TodayCard } from './today-card';

export function HomeScreen({ route: { name: subject } }: BottomTabScreenProps<HomeTabRoutes>) {
  const home = useHomeQuery(useChild().id);
  const mayNotReadYet = useMayNotReadYet();
  return (
    <Screen aboveTabs>
      <Greeting stars={home.currentData?.stars} />
      <QueryView query={home} skeleton={['hero', 'row', 'line', 'card', 'card']}>
        {({ [subject]: overview }) => (
          <>
            <View>
              <WhileDayLasts>
                <ContinueCard subject={subject} {...overview} />
              </WhileDayLasts>
              {mayNotReadYet && <HomeGuide subject={subject} {...overview} />}
            </View>
            <TextbookCard textbook={overview.textbook} />
            {subject === 'english' && <DialogueCard />}
            <TodayCard subject={subject} {...overview} />
            <CourseTiles subject={subject} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
