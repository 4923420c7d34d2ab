// The push interface, and its adapter for a gateway that takes a JSON POST.
const TIMEOUT_MS = 10_000;

export type PushResult = { ok: true } | { ok: false; error: string };

export interface PushSender {
  /** Never rejects. */
  send(token: string, title: string, body: string, data: Record<string, unknown>): Promise<PushResult>;
}

/** Null when no push gateway is set up. */
export function createPushSender(env: Record<string, string>): PushSender | null {
  const { PUSH_URL: url, PUSH_KEY: key } = env;
  if (!url) return null;
  return {
    async send(token, title, body, data) {
      try {
        const reply = await fetch(url, {
          method: 'POST',
          headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
          body: JSON.stringify({ token, title, body, data }),
          // Following a redirect would turn the POST into a GET, and its 200 into a lost alert.
          redirect: 'manual',
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        // Reading the reply frees its connection for the next push.
        await reply.arrayBuffer();
        return reply.ok ? { ok: true } : { ok: false, error: `the gateway answered ${reply.status}` };
      } catch {
        return { ok: false, error: 'the gateway did not answer' };
      }
    },
  };
}
