import type { HttpHandler } from 'msw';
import { type SetupServer, setupServer } from 'msw/node';
import { afterAll, afterEach } from 'vitest';

/** Serves `handlers` for the calling test file. Loopback passes through; any other host fails. */
export function mockNetwork(handlers: HttpHandler[]): SetupServer {
  const network = setupServer(...handlers);
  network.listen({
    onUnhandledRequest(request, print) {
      if (new URL(request.url).hostname !== '127.0.0.1') print.error();
    },
  });
  afterEach(() => network.resetHandlers());
  afterAll(() => network.close());
  return network;
}
