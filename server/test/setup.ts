import { beforeEach } from 'vitest';
import { resetTestServer } from './test-server.ts';

beforeEach(resetTestServer);
