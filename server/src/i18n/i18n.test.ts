import { describe, expect, it } from 'vitest';
import { createClient, requireSuccess } from '../../test/client.ts';
import {
  createAdmin,
  createMember,
  createSuperadmin,
  type TestMember,
} from '../../test/factories/members.ts';
import { createMemberWithPushToken, getPushes } from '../../test/factories/notifications.ts';
import { createPost } from '../../test/factories/posts.ts';
import { createRaffle, enterRaffle } from '../../test/factories/raffles.ts';
import { dependencies, runDueJobs } from '../../test/test-server.ts';
import { createContext } from '../context.ts';
import { enqueueJob } from '../jobs/job.ts';
import { invitationJobType } from '../modules/members/invitations.service.ts';
import { en } from './en.ts';
import { es } from './es.ts';
import type { Language } from './i18n.ts';
import { ptBR } from './pt-BR.ts';

const INVITEE = { email: 'sam@example.com', name: 'Sam Ito' };

async function setLanguage(member: TestMember, language: Language): Promise<TestMember> {
  await requireSuccess(member.client.patch('/me', { language }));
  return member;
}

async function getLastMail() {
  await runDueJobs();
  return dependencies.mailer.mails.at(-1);
}

function getPlaceholders(strings: object): unknown {
  return JSON.parse(JSON.stringify(strings), (_key, value: unknown) =>
    typeof value === 'string' ? (value.match(/{{.*?}}/g) ?? []).toSorted() : value,
  );
}

describe('the strings', () => {
  it.each([
    ['pt-BR', ptBR],
    ['es', es],
  ])('in %s have the keys and placeholders of the English ones', (_language, strings) => {
    expect(getPlaceholders(strings)).toEqual(getPlaceholders(en));
  });
});

describe("a member's language", () => {
  it('stays English when only the locale is reported', async () => {
    const response = await (await createMember()).client.patch('/me', { locale: 'pt-BR' });

    expect(response.body.language).toBe('en');
  });

  it('is the one last reported', async () => {
    const member = await setLanguage(await createMember(), 'es');

    expect((await member.client.get('/me')).body.language).toBe('es');
  });

  it('cannot be one without strings', async () => {
    const response = await (await createMember()).client.patch('/me', { language: 'fr' });

    expect(response.status).toBe(400);
  });
});

describe('a sign-in mail', () => {
  it.each([
    [undefined, 'is your Crewglow sign-in code'],
    ['pt-BR', 'é seu código de acesso ao Crewglow'],
    ['es', 'es tu código de acceso a Crewglow'],
  ])('requested with the language %s says "%s"', async (language, expectedText) => {
    const { email } = await setLanguage(await createMember(), 'es');

    await requireSuccess(createClient().post('/auth/code', { email, language }));

    expect((await getLastMail())?.subject.replace(/^\d{6} /, '')).toBe(expectedText);
  });

  it('declares its language', async () => {
    const { email } = await createMember();

    await requireSuccess(createClient().post('/auth/code', { email, language: 'pt-BR' }));

    expect((await getLastMail())?.html).toContain('<html lang="pt-BR">');
  });
});

describe('an invitation', () => {
  it("is in the inviting admin's language", async () => {
    const admin = await setLanguage(await createSuperadmin(), 'pt-BR');

    await requireSuccess(admin.client.post('/admin/users', INVITEE));

    expect((await getLastMail())?.text).toMatch(/^Boas-vindas, Sam Ito\n/);
  });

  it('sent in bulk is in the language of the admin who sends it', async () => {
    const invitee = await createMember(INVITEE);
    const admin = await setLanguage(await createSuperadmin(), 'es');

    await requireSuccess(admin.client.post('/admin/bulk-actions/invite', { userIds: [invitee.id] }));

    expect((await getLastMail())?.text).toMatch(/^Te damos la bienvenida, Sam Ito\n/);
  });

  it('queued without a language is in English', async () => {
    const invitee = await createMember(INVITEE);

    await enqueueJob(createContext(dependencies), invitationJobType, { userId: invitee.id });

    expect((await getLastMail())?.text).toMatch(/^Welcome, Sam Ito\n/);
  });

  it('shows a name with interpolation syntax as text', async () => {
    const { client } = await createSuperadmin();

    await requireSuccess(
      client.post('/admin/users', { ...INVITEE, name: "O'Neil {{name}} $t(formerMember)" }),
    );

    expect((await getLastMail())?.text.split('\n')[0]).toBe("Welcome, O'Neil {{name}} $t(formerMember)");
  });
});

describe('a push', () => {
  it("is in each recipient's language", async () => {
    await createMemberWithPushToken('token-1');
    await setLanguage(await createMemberWithPushToken('token-2'), 'pt-BR');
    await setLanguage(await createMemberWithPushToken('token-3'), 'es');

    await createPost({ body: 'No title' });

    expect((await getPushes()).map(({ token, title, body }) => [token, title, body]).toSorted()).toEqual([
      ['token-1', 'New post', 'Open Crewglow to see it.'],
      ['token-2', 'Novo post', 'Abra o Crewglow para ver.'],
      ['token-3', 'Nueva publicación', 'Abre Crewglow para verlo.'],
    ]);
  });

  it("that combines several is in the recipient's language", async () => {
    await setLanguage(await createMemberWithPushToken(), 'pt-BR');

    for (let index = 0; index < 4; index += 1) {
      await createPost({ title: 'News' });
    }

    expect(await getPushes()).toMatchObject([
      { title: '4 novas notificações', body: 'Novo post: News\nNovo post: News\nNovo post: News\ne mais 1' },
    ]);
  });
});

describe("a deleted account's name", () => {
  it("is in the reader's language", async () => {
    const [admin, winner, reader] = [await createAdmin(), await createMember(), await createMember()];
    await setLanguage(reader, 'es');
    const raffle = await createRaffle();
    await enterRaffle(raffle, [winner]);
    await requireSuccess(admin.client.post(`/admin/raffles/${raffle.id}/draw`));
    await requireSuccess(winner.client.delete('/me'));

    const response = await reader.client.get(`/raffles/${raffle.id}`);

    expect(response.body).toMatchObject({ winner: { name: 'Exmiembro' }, winnerName: 'Exmiembro' });
  });
});

describe("a raffle's rules", () => {
  async function getSpanishRules(raffle: { id: string }): Promise<string> {
    const reader = await setLanguage(await createMember(), 'es');
    return (await requireSuccess(reader.client.get(`/raffles/${raffle.id}`))).rules;
  }

  it("are in the reader's language when they are the default", async () => {
    expect(await getSpanishRules(await createRaffle())).toMatch(/^Participar es gratis/);
  });

  it('stay as an admin wrote them', async () => {
    expect(await getSpanishRules(await createRaffle({ rules: 'Cyclists only' }))).toBe('Cyclists only');
  });

  it('stay the default when an admin saves their translation unchanged', async () => {
    const raffle = await createRaffle();
    const { client } = await setLanguage(await createAdmin(), 'pt-BR');
    const { rules } = await requireSuccess(client.get(`/admin/raffles/${raffle.id}`));

    await requireSuccess(client.patch(`/admin/raffles/${raffle.id}`, { rules }));

    expect(await getSpanishRules(raffle)).toMatch(/^Participar es gratis/);
  });
});
