import { exportWeb, serveWeb } from '../../dev/expo.ts';
import { startScratchStack } from '../../dev/scratch-stack.ts';

/** The browser tests run the exported web build as static files, with only the URL and key set. */
export default async function serveApp() {
  if (!process.env.BROLLY_REUSE) exportWeb(await startScratchStack());
  return serveWeb();
}
