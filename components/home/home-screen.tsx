import { router } from 'expo-router';
import { refreshHome, useHome } from '@/hooks/home/use-home';
import { useFormatters, useNow, useToday } from '@/hooks/use-calendar';
import { listDueRoofChecks } from '@/lib/home/day-plan';
import { UnsentCalloutsSection } from '../callouts/unsent-callouts-section';
import { HomeHoursCard } from '../hours/home-hours-card';
import { NotificationBell } from '../notifications/notification-bell';
import { RoofQuestionCard } from '../open-roofs/roof-question-card';
import { QueryPlaceholder } from '../screens/query-content';
import { ScrollScreen } from '../screens/scroll-screen';
import { OfflineBanner } from '../ui/offline-banner';
import { WeatherCard } from '../weather/weather-card';
import { AgendaCard } from './agenda-card';
import { NewsSection } from './news-section';
import { WaitingSection } from './waiting-section';

export function HomeScreen() {
  const [{ formatDate }, today, now] = [useFormatters(), useToday(), useNow()];
  const { query, dayPlan } = useHome();
  const home = query.data;
  const roofCheckJobs = home && !dayPlan?.isOutdated ? listDueRoofChecks(home, now) : [];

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
      {roofCheckJobs.map((job) => (
        <RoofQuestionCard key={job.id} job={job} />
      ))}
      <WeatherCard jobs={dayPlan?.jobs ?? (query.isError ? [] : undefined)} />
      {dayPlan ? <AgendaCard dayPlan={dayPlan} /> : <QueryPlaceholder query={query} rowCount={3} />}
      <UnsentCalloutsSection />
      <HomeHoursCard summary={home?.hours} />
      {home && <WaitingSection home={home} />}
      {home && <NewsSection news={home.news} />}
    </ScrollScreen>
  );
}
