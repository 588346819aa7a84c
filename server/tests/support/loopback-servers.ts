import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of `targetUrl`. While it is down, it resets every connection. */
export async function startProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isDown = false;

  const server = createServer((downstream) => {
    if (isDown) return void downstream.resetAndDestroy();
    const upstream = connect(Number(port || 5432), hostname);
    for (const [source, destination] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      sockets.add(source);
      source
        .on('error', () => source.destroy())
        .on('close', () => destination.destroy())
        .pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setDown(value) {
    isDown = value;
    if (isDown) for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    setDown(true);
    server.close();
  });
  return { url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href, setDown };
}

export async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      text(stream).then((source) => {
        mails.push({ to: envelope.rcptTo[0].address, source });
        callback();
      }, callback);
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { url: `smtp://127.0.0.1:${server.server.address().port}`, mails };
}
