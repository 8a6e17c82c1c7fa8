import { startServer } from '../../test/server';

export default (): Promise<() => Promise<void>> => startServer(process.cwd());
