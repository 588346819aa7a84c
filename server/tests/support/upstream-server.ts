import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** A loopback HTTP server for one test. It sends `replies` in order and repeats the last; `null` sends no reply. */
export async function startUpstreamServer(...replies) {
  const requests = [];
  const server = createServer((request, response) => {
    const reply = replies[Math.min(requests.length, replies.length - 1)];
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    requests.push({ path: pathname, query: Object.fromEntries(searchParams), headers: request.headers });
    if (reply) response.writeHead(reply.status ?? 200).end(reply.text ?? JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requests };
}
