import { reconstructTrip, searchTrips } from './journey-services.ts';
import { formatAllMessages } from './messages.ts';
import { readLanguage, ServiceError } from './request.ts';
import { getDepartureBoard, getJourneyDetail } from './vehicle-services.ts';

const VERSIONS = { serverVersion: '2.53.2', dialectVersion: '2.53' };

const SERVICES = new Map<string, (parameters: URLSearchParams) => object>([
  ['departureBoard', getDepartureBoard],
  ['trip', searchTrips],
  ['recon', reconstructTrip],
  ['journeyDetail', getJourneyDetail],
  ['himsearch', (parameters) => ({ Message: formatAllMessages(readLanguage(parameters)) })],
]);

function handleRequest({ pathname, searchParams }: URL): Response {
  const service = SERVICES.get(pathname.split('/').at(-1) ?? '');
  if (!service) return new Response('Not Found', { status: 404 });
  try {
    return Response.json({ ...service(searchParams), ...VERSIONS });
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    return Response.json(
      { errorCode: error.code, errorText: error.message, ...VERSIONS },
      { status: error.code === 'SVC_NO_RESULT' ? 200 : 400 },
    );
  }
}

/** Answers VBB API requests from an invented timetable, without using the network. */
export function createSimulatorFetch(): typeof fetch {
  return async (input) => handleRequest(new URL(input instanceof Request ? input.url : input));
}
