import type { Schemas } from '../api/types';
import { countDaysBetween } from '../dates/calendar';
import type { Formatters } from '../dates/formatters';

const DAYS_PER_WEEK = 7;

const CREW_PROBLEMS: Record<Schemas['CrewConflict']['kind'], string> = {
  leave: 'on leave',
  unavailable: 'unavailable',
  double_assignment: 'on two jobs at once',
};

const EQUIPMENT_PROBLEMS: Record<Schemas['EquipmentConflict']['problem'], string> = {
  out_of_service: 'is out of service',
  in_maintenance: 'is in maintenance',
  archived: 'is no longer in the catalog',
  booked: 'is booked by someone else',
  overdue: 'is overdue elsewhere',
};

/** `Friday` within the coming week, else `Fri 22 Jan`. */
export function formatUpcomingDay(date: string, today: string, { formatDate }: Formatters): string {
  return formatDate(date, countDaysBetween(today, date) < DAYS_PER_WEEK ? 'weekday' : 'medium');
}

/** `Wind up to 58 km/h, 80% chance of rain` */
export function describeWeather({ hasHighWind, hasRain, windKmh, rainChance }: Schemas['WeatherSummary']): string {
  return [hasHighWind && `Wind up to ${windKmh} km/h`, hasRain && `${rainChance}% chance of rain`]
    .filter(Boolean)
    .join(', ');
}

export function describeSuggestion(dayName: string, hasCrew: boolean, equipmentNames: string[]): string {
  const resources = [hasCrew && 'crew', equipmentNames.length > 0 && 'equipment'].filter(Boolean);
  const forecast = `${dayName} is dry and calm.`;
  if (resources.length === 0) return forecast;
  return `${forecast} The ${resources.join(' and ')} ${resources.length === 1 ? 'is' : 'are'} free.`;
}

export function describeCrewConflict({ kind, employees }: Schemas['CrewConflict']): string {
  const [firstEmployee] = employees;
  const subject = employees.length === 1 ? `${firstEmployee?.name} is` : `${employees.length} of the crew are`;
  return `${subject} ${CREW_PROBLEMS[kind]}`;
}

export function describeEquipmentConflict({ equipment, problem }: Schemas['EquipmentConflict']): string {
  return `${equipment.name} ${equipment.reference} ${EQUIPMENT_PROBLEMS[problem]}`;
}

/** `On leave`, `Unavailable` or `On Valley relining` */
export function describeUnavailability({ reason, otherJobTitle }: Schemas['Unavailability']): string {
  return { leave: 'On leave', undisclosed: 'Unavailable', other_job: `On “${otherJobTitle}”` }[reason];
}

/** `Léa Martin is on “Valley relining” on Wed 13 Jan.` */
export function describeCrewMember(employee: Schemas['CrewConflict']['employees'][number], { formatDate }: Formatters) {
  const state = describeUnavailability(employee).replace(/^./, (initial) => initial.toLowerCase());
  return `${employee.name} is ${state} on ${formatDate(employee.date)}.`;
}
