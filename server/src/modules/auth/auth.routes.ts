import type { Endpoint } from '../../http/endpoint.ts';

export const authEndpoints: Endpoint[] = [];
