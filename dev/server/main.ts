import { exitWithError, startDevServer } from './startDevServer';

startDevServer().catch(exitWithError);
