// It has to see each query being made, to fill it from the device and to store its reply.
import '@/sync';
import { prefetchAddress } from '@/hooks/prefetchAddress';
import { awaitLink } from '@/utils/awaitedLink';

// Each route is a script of its own, fetched only once the layout above it has been drawn. Naming
// these puts them in the first script instead: the layouts, the project list and the board.
require.context('./src/app', true, /\/(_layout|\(tabs\)\/index|board)\.js$/);

awaitLink(globalThis.location.pathname);
prefetchAddress(globalThis.location.pathname);
// The requests leave as this task ends, and the server answers them while the router starts.
setTimeout(() => require('expo-router/entry'));
