interface JsonRequest {
  baseUrl: string;
  path: string;
  query: Record<string, string>;
  timeoutMs: number;
}

export async function fetchJson({ baseUrl, path, query, timeoutMs }: JsonRequest): Promise<unknown> {
  const url = `${baseUrl.replace(/\/$/, '')}${path}?${new URLSearchParams(query)}`;
  const response = await fetch(url, { headers: { 'User-Agent': 'Ridgecap' }, signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) {
    // An unread body holds its connection until garbage collection.
    await response.body?.cancel();
    throw new Error(`GET ${path} returned status ${response.status}`);
  }
  return response.json();
}
