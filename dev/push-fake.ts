// A push gateway that records what it is sent and can fail on demand. To watch pushes while developing, run
// `npx tsx dev/push-fake.ts` and put the line that it prints in supabase/functions/.env.
import { json } from 'node:stream/consumers';
import { serveLocally } from './local-server.ts';

const PORT_FOR_WATCHING = 54390;

interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  authorization?: string;
}

export async function startPushFake(port = 0) {
  const fake = {
    /** Every request, also the refused ones. */
    received: [] as Push[],
    /** The pushes that would have reached a phone. */
    sent: [] as Push[],
    /** Gives each push its HTTP status. Replace it to fail or to be slow. */
    answer: (_push: Push): number | Promise<number> => 200,
  };
  const { url, close } = await serveLocally(async (request) => {
    const push = { ...((await json(request)) as Push), authorization: request.headers.authorization };
    fake.received.push(push);
    const status = await fake.answer(push);
    if (status === 200) fake.sent.push(push);
    return { status };
  }, port);
  return Object.assign(fake, { env: { PUSH_URL: url }, close });
}

if (process.argv[1] === import.meta.filename) {
  const fake = await startPushFake(PORT_FOR_WATCHING);
  fake.answer = ({ title, body }) => {
    console.log(`${title}\n${body}\n`);
    return 200;
  };
  console.log(`PUSH_URL=${fake.env.PUSH_URL}`);
}
