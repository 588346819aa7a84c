import { router } from 'expo-router';
import { describeEntry, getEntryAppearance } from '@/lib/schedule/appearance';
import type { ScheduleEntry } from '@/lib/schedule/entries';
import { primeJobs } from '../jobs/use-jobs';
import { useFormatters } from '../use-calendar';
import { useJobForecasts } from '../weather/use-job-forecasts';

export type EntryPresenter = ReturnType<typeof useEntryPresenter>;
export type EntryPresentation = ReturnType<EntryPresenter['presentEntry']>;

interface PresenterOptions {
  entries: ScheduleEntry[];
  /** When `entries` were loaded. */
  updatedAt: number;
  showsEmployees: boolean;
}

/** Gives every view the same text, colour, site forecast and action for an entry. */
export function useEntryPresenter({ entries, updatedAt, showsEmployees }: PresenterOptions) {
  const formatters = useFormatters();
  const { forecasts, getForecast } = useJobForecasts(
    entries.flatMap((entry) => (entry.kind === 'job' ? [entry.job] : [])),
  );

  function openEntry(entry: ScheduleEntry): void {
    if (entry.kind === 'job') {
      // The schedule holds the whole job, so its detail opens at once, offline too.
      void primeJobs([entry.job], updatedAt);
      router.push(`/jobs/${entry.recordId}`);
    } else {
      router.push(entry.kind === 'leave' ? `/leave/${entry.recordId}` : `/appointments/${entry.recordId}`);
    }
  }

  return {
    hasForecasts: Boolean(forecasts?.length),
    presentEntry: (entry: ScheduleEntry) => ({
      title: entry.title,
      description: describeEntry(entry, formatters, showsEmployees),
      appearance: getEntryAppearance(entry),
      forecast: getForecast(entry.recordId, entry.date),
      onPress: () => openEntry(entry),
    }),
  };
}
