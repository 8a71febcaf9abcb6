import { createHttpServices } from '@/services/http/http-services';
import type { RemoteServices } from '@/services/services';

/** The production HTTP adapters against the development server. */
export function createDevRemoteServices(
  host: string,
  port = process.env.EXPO_PUBLIC_API_PORT ?? '8787',
): RemoteServices {
  return createHttpServices(`http://${host}:${port}`, fetch);
}
