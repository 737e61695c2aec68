import { createServer } from 'node:http';

import sirv from 'sirv';

import { APP_PORT } from './appPort';

// `ignores: false` also serves index.html for routes whose last segment contains a dot.
createServer(sirv('dev/dist', { single: true, ignores: false })).listen(APP_PORT, '127.0.0.1');
