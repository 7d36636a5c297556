import type { Endpoint } from '../../http/endpoint.ts';

export const courseEndpoints: Endpoint[] = [];
