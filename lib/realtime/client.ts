import type { Schemas } from '../api/types';

const PING_INTERVAL_MS = 25_000;
/** A connection that has sent nothing for this long is dead, even if the system still reports it as open. */
const SILENCE_TIMEOUT_MS = PING_INTERVAL_MS + 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** `ready` starts each connection: events before it were missed, so a subscriber catches up. */
export type RealtimeEvent = Schemas['RealtimeEvent'] | { type: 'ready' } | { type: 'pong' };

interface RealtimeClientOptions {
  apiUrl: string;
  getAccessToken(): Promise<string>;
  replaceAccessToken(rejectedToken: string): Promise<string>;
  createSocket(url: string): WebSocket;
  onEvent(event: RealtimeEvent): void;
}

export class RealtimeClient {
  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** Increases on each disconnect, which invalidates a connection attempt that still waits for its token. */
  private generation = 0;
  private pingTimer?: ReturnType<typeof setInterval>;
  private silenceTimer?: ReturnType<typeof setTimeout>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: RealtimeClientOptions) {}

  /** Connects now, unless a socket is open or opening. */
  async connect(): Promise<void> {
    if (this.socket) return;
    this.disconnect();
    const generation = this.generation;
    const accessToken = await this.options.getAccessToken().catch(() => null);
    if (generation !== this.generation) return;
    if (accessToken) this.openSocket(accessToken);
    else this.scheduleReconnect();
  }

  disconnect(): void {
    this.generation++;
    clearInterval(this.pingTimer);
    clearTimeout(this.silenceTimer);
    clearTimeout(this.reconnectTimer);
    if (!this.socket) return;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private openSocket(accessToken: string): void {
    const socket = this.options.createSocket(`${this.options.apiUrl.replace(/^http/, 'ws')}/ws?token=${accessToken}`);
    this.socket = socket;
    this.restartSilenceTimer();

    socket.onmessage = ({ data }) => {
      const event: RealtimeEvent = JSON.parse(data);
      this.restartSilenceTimer();
      if (event.type === 'ready') {
        this.failureCount = 0;
        this.pingTimer = setInterval(() => socket.send(JSON.stringify({ type: 'ping' })), PING_INTERVAL_MS);
      }
      this.options.onEvent(event);
    };
    socket.onclose = ({ code }) => {
      // A refused refresh ends the session. After any other failure, the next attempt refreshes again.
      if (code === UNAUTHORIZED_CLOSE_CODE) this.options.replaceAccessToken(accessToken).catch(() => undefined);
      this.scheduleReconnect();
    };
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++, MAX_RECONNECT_DELAY_MS);
    // Jitter spreads the reconnections of all phones after a server restart.
    this.reconnectTimer = setTimeout(() => void this.connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }
}
