import { startSession } from './lifecycle';

// The database's worker then starts up while the router and the first screen load.
void startSession();
