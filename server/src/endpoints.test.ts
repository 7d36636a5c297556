import { describe, expect, it } from 'vitest';
import { createClient } from '../test/client.ts';
import { createMember } from '../test/factories/members.ts';
import { endpoints } from './endpoints.ts';
import { createId } from './lib/ids.ts';

const routes = endpoints.map(({ method, path, role }) => ({
  method,
  path,
  role,
  url: path.replace(/:\w+/g, createId()),
}));

describe('role checks', () => {
  it('opens only sign-in, the health checks and signed links to the public', () => {
    const publicPaths = routes.filter(({ role }) => role === 'public').map(({ path }) => path);

    expect(publicPaths.toSorted()).toEqual([
      '/auth/code',
      '/auth/verify',
      '/exports/:id',
      '/health',
      '/import-uploads/:id',
      '/media/:id',
      '/ready',
      '/uploads/:id',
    ]);
  });

  it('requires an admin role for every path under /admin', () => {
    const memberRoutes = routes.filter(({ path, role }) => path.startsWith('/admin') && role === 'member');

    expect(memberRoutes).toEqual([]);
  });

  it.each(routes.filter(({ role }) => role !== 'public'))(
    '$method $path answers 401 without a session',
    async ({ method, url }) => {
      const response = await createClient()[method](url);

      expect(response.status).toBe(401);
    },
  );

  it.each(routes.filter(({ role }) => role === 'admin' || role === 'superadmin'))(
    '$method $path answers 403 to the role below $role',
    async ({ method, url, role }) => {
      const { client } = await createMember({ role: role === 'admin' ? 'member' : 'admin' });

      const response = await client[method](url);

      expect(response.status).toBe(403);
    },
  );
});
