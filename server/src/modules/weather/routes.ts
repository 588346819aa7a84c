import { defineRoute } from '../../http/route.ts';
import {
  coordinatesQuerySchema,
  forecastSchema,
  jobForecastListSchema,
  jobForecastsQuerySchema,
  weatherSchema,
} from './schemas.ts';
import { getLocalForecast, listJobForecasts } from './service.ts';

export const weatherRoutes = [
  defineRoute({
    method: 'get',
    path: '/weather',
    operationId: 'getWeather',
    summary: 'Get the current weather at a location',
    access: 'field',
    query: coordinatesQuerySchema,
    response: weatherSchema,
    handle: async ({ context, query }) => (await getLocalForecast(context, query)).current,
  }),
  defineRoute({
    method: 'get',
    path: '/weather/forecast',
    operationId: 'getForecast',
    summary: 'Get the current weather and the next hours at a location',
    access: 'field',
    query: coordinatesQuerySchema,
    response: forecastSchema,
    handle: ({ context, query }) => getLocalForecast(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/weather/job-forecasts',
    operationId: 'listJobForecasts',
    summary: 'Get the site forecast for each remaining day of some jobs',
    access: 'field',
    query: jobForecastsQuerySchema,
    response: jobForecastListSchema,
    handle: ({ context, query }) => listJobForecasts(context, query.jobIds),
  }),
];
