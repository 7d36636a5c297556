import sharp from 'sharp';
import { createContext, type Actor, type ActorContext, type Dependencies } from '../../src/context.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.ts';
import { uploadBytes } from '../../src/modules/media/uploads.service.ts';
import { seedTags, seedUsers } from './members.seed.ts';
import type { DemoTagName, DemoUsername } from './people.ts';

export type Seeder = Awaited<ReturnType<typeof createSeeder>>;

function requireEntry<Key, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`demo data has no entry for key ${String(key)}`);
  }
  return value;
}

/** Creates the demo company's tags and people, and returns the tools with which each feature adds its own data. */
export async function createSeeder(dependencies: Dependencies) {
  const baseContext = createContext(dependencies);
  const tagIdsByName = await seedTags(baseContext);
  const getTagIds = (names: DemoTagName[]) => names.map((name) => requireEntry(tagIdsByName, name));
  const users = await seedUsers(baseContext, getTagIds);
  const usersByUsername = new Map(users.map((user) => [user.username, user]));

  /** Returns the instant `dayOffset` days from now. A negative or fractional offset is allowed. */
  function getInstant(dayOffset: number): Date {
    return addMilliseconds(baseContext.now, Math.round(dayOffset * DAY_MS));
  }

  function createActorContext(username: DemoUsername, dayOffset = 0): ActorContext {
    const actor: Actor = {
      ...requireEntry(usersByUsername, username),
      timeZone: dependencies.config.COMPANY_TIME_ZONE,
      language: 'en',
      sessionTokenHash: '',
    };
    return { ...baseContext, actor, now: getInstant(dayOffset) };
  }

  return {
    getTagIds,
    getInstant,
    createActorContext,

    /** Calls a service in a transaction, as the given person, `dayOffset` days from now. */
    runAs<Result>(
      username: DemoUsername,
      dayOffset: number,
      operation: (context: ActorContext) => Promise<Result>,
    ): Promise<Result> {
      return runTransaction(createActorContext(username, dayOffset), operation);
    },

    /** Returns the people who use the app and hold one of the tags, or all of them for no tag. */
    getAudience(tagNames: DemoTagName[]): DemoUsername[] {
      const tagIds = getTagIds(tagNames);
      return users
        .filter(
          (user) =>
            user.isSignedIn && (tagIds.length === 0 || tagIds.some((tagId) => user.tagIds.includes(tagId))),
        )
        .map((user) => user.username);
    },

    /** Renders an SVG illustration, uploads it and returns the file id. */
    async uploadIllustration(svg: string, username: DemoUsername = 'lia'): Promise<string> {
      const bytes = await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
      const media = await uploadBytes(
        createActorContext(username),
        { fileName: 'picture.jpg', mimeType: 'image/jpeg' },
        bytes,
      );
      return media.fileId;
    },
  };
}
