import { router } from 'expo-router';
import { refreshHome, useHome } from '@/hooks/home/use-home';
import { useFormatters, useToday } from '@/hooks/use-calendar';
import { UnsentCalloutsSection } from '../callouts/unsent-callouts-section';
import { HomeHoursCard } from '../hours/home-hours-card';
import { NotificationBell } from '../notifications/notification-bell';
import { RoofQuestions } from '../open-roofs/roof-questions';
import { QueryPlaceholder } from '../screens/query-content';
import { ScrollScreen } from '../screens/scroll-screen';
import { OfflineBanner } from '../ui/offline-banner';
import { WeatherCard } from '../weather/weather-card';
import { AgendaCard } from './agenda-card';
import { NewsSection } from './news-section';
import { WaitingSection } from './waiting-section';

export function HomeScreen() {
  const [{ formatDate }, today] = [useFormatters(), useToday()];
  const { query, dayPlan } = useHome();
  const home = query.data;

  return (
    <ScrollScreen
      isTab
      title="Today"
      subtitle={formatDate(today, 'long')}
      headerRight={<NotificationBell />}
      floatingAction={{ label: 'Callout', 'aria-label': 'New callout', onPress: () => router.push('/callouts/new') }}
      onRefresh={refreshHome}
    >
      <OfflineBanner query={query} />
      {home && !dayPlan?.isOutdated && <RoofQuestions home={home} />}
      <WeatherCard jobs={dayPlan?.jobs ?? (query.isError ? [] : undefined)} />
      {dayPlan ? <AgendaCard dayPlan={dayPlan} /> : <QueryPlaceholder query={query} rowCount={3} />}
      <UnsentCalloutsSection />
      <HomeHoursCard summary={home?.hours} />
      {home && <WaitingSection home={home} />}
      {home && <NewsSection news={home.news} />}
    </ScrollScreen>
  );
}
