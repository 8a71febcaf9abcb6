import type { RemoteServices } from '../services';
import { createRequestSender } from './api-client';
import { createHttpFeed } from './http-feed';
import { createHttpPlaces } from './http-places';
import { createHttpTransport } from './http-transport';

export function createHttpServices(apiUrl: string, fetchResponse: typeof fetch): RemoteServices {
  const baseUrl = apiUrl.replace(/\/$/, '');
  const sendRequest = createRequestSender(baseUrl, fetchResponse);
  return {
    transport: createHttpTransport(sendRequest),
    places: createHttpPlaces(sendRequest),
    feed: createHttpFeed(sendRequest, baseUrl),
  };
}
