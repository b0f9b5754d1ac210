import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a web build on a free loopback port, answering every unknown path with the app. */
export async function serve(folder) {
  const server = createServer(sirv(folder, { single: true, maxAge: 3600 }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
