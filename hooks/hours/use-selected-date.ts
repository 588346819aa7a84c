import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getInitialDate } from '@/lib/hours/drafts';
import { useToday } from '../use-calendar';
import { useHoursDrafts } from './use-hours-drafts';

/** The day that the Hours tab shows. The tab stays mounted overnight, so its `date` parameter is cleared at midnight. */
export function useSelectedDate(requestedDate: string | undefined): string {
  const [today, { drafts }] = [useToday(), useHoursDrafts()];
  // `router.setParams` would address the focused route, which may be another tab.
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const previousTodayRef = useRef(today);

  useEffect(() => {
    if (previousTodayRef.current !== today) navigation.setParams({ date: undefined });
    previousTodayRef.current = today;
  }, [navigation, today]);

  return requestedDate ?? getInitialDate(drafts, today);
}
