import { z } from 'zod';
import { createIdListParameterSchema, instantSchema } from '../../http/fields.ts';

const MAX_JOB_COUNT = 100;

const measurementSchema = z.number().nullable().describe('Null when the provider reports no value.');
const skySchema = z.enum(['clear', 'cloudy', 'fog', 'rain', 'snow', 'thunder']).meta({ id: 'Sky' });

export const weatherSchema = z
  .object({ tempC: measurementSchema, rainChance: measurementSchema, windKmh: measurementSchema })
  .meta({ id: 'Weather' });

const readingShape = { ...weatherSchema.shape, gustKmh: measurementSchema, sky: skySchema.nullable() };
const weatherReadingSchema = z.object({ time: instantSchema, ...readingShape }).meta({ id: 'WeatherReading' });

export const forecastSchema = z
  .object({
    current: weatherReadingSchema,
    hours: z.array(weatherReadingSchema).describe('From the current hour, for the next 27 hours.'),
  })
  .meta({ id: 'Forecast' });

/** The highest values of a period. */
export const weatherSummarySchema = z
  .object({
    outlook: z.enum(['good', 'bad', 'unknown']),
    hasHighWind: z.boolean(),
    hasRain: z.boolean(),
    ...readingShape,
  })
  .meta({ id: 'WeatherSummary' });

const jobForecastSchema = z
  .object({ jobId: z.string(), date: z.string(), ...weatherSummarySchema.shape })
  .meta({ id: 'JobForecast' });

export const jobForecastListSchema = z.object({ items: z.array(jobForecastSchema) });

function createDegreesSchema(maxDegrees: number) {
  const message = 'This is not a valid location.';
  return z
    .string({ error: message })
    .trim()
    .min(1, message)
    .transform(Number)
    .pipe(z.number({ error: message }).min(-maxDegrees, message).max(maxDegrees, message));
}

export const coordinatesQuerySchema = z.object({ lat: createDegreesSchema(90), lng: createDegreesSchema(180) });

export const jobForecastsQuerySchema = z.object({
  jobIds: createIdListParameterSchema(MAX_JOB_COUNT, 'Choose a job.'),
});

export type Sky = z.output<typeof skySchema>;
export type WeatherSummary = z.output<typeof weatherSummarySchema>;
