import { resolve } from 'node:path';

import { startServer } from '../../test/server';

export default async function start() {
  globalThis.stopTestServer = await startServer(resolve(__dirname, '../..'));
}
