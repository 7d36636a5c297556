import type { Endpoint } from '../../http/endpoint.ts';

export const adminEventEndpoints: Endpoint[] = [];
