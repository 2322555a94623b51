import { hash } from '@node-rs/argon2';
import { z } from 'zod';
import type { Schemas } from '../api/types.js';
import { queryRows, type Queryable } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { defineTopic } from '../realtime/topics.js';

/** Carries the id of a user whose profile or sessions changed. */
export const userTopic = defineTopic('user', z.string());

/** SQL for the API's UserSummary, from a row of `users`. */
export const USER_SUMMARY_JSON = `json_strip_nulls(json_build_object(
  'id', users.id, 'name', users.name, 'extension', users.extension))`;

/** SQL for the API's UserProfile, from a row of `users`. */
export const USER_PROFILE_JSON = `json_strip_nulls(json_build_object(
  'id', users.id, 'username', users.username, 'name', users.name, 'extension', users.extension,
  'department', users.department, 'groupNames', users.group_names, 'isOnDuty', users.is_on_duty,
  'isGuest', CASE WHEN users.guest_expires_at IS NOT NULL THEN true END))`;

export function normaliseUsername(username: string): string {
  return username.normalize('NFKC').trim().toLowerCase();
}

export const newUserSchema = z.object({
  username: z.string().transform(normaliseUsername).pipe(z.string().min(1).max(100)),
  name: z.string().trim().min(1).max(200),
  pin: z.string().regex(/^[0-9]{4,6}$/, 'must have 4 to 6 digits'),
  groupNames: z.array(z.string()).default([]),
  extension: z.string().trim().min(1).max(50).optional(),
  department: z.string().trim().min(1).max(200).optional(),
});

export type NewUser = z.output<typeof newUserSchema>;

/** The library's defaults are Argon2id with OWASP's recommended cost. */
export function hashPin(pin: string): Promise<string> {
  return hash(pin);
}

/** Takes `pinHash`, because hashing is too slow to run inside a transaction. */
export async function insertUser(
  db: Queryable,
  user: Omit<NewUser, 'pin'> & { pinHash: string },
): Promise<Schemas['UserProfile']> {
  const [row] = await queryRows<{ profile: Schemas['UserProfile'] }>(
    db,
    `INSERT INTO users (username, name, pin_hash, group_names, extension, department)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (username) DO NOTHING
     RETURNING ${USER_PROFILE_JSON} AS profile`,
    [user.username, user.name, user.pinHash, user.groupNames, user.extension, user.department],
  );
  if (!row) throw new Problem(409, 'usernameTaken', `username "${user.username}" already exists`);
  return row.profile;
}

export async function findUserProfiles(
  db: Queryable,
  userIds: string[],
): Promise<Schemas['UserProfile'][]> {
  const rows = await queryRows<{ profile: Schemas['UserProfile'] }>(
    db,
    `SELECT ${USER_PROFILE_JSON} AS profile FROM users WHERE id = ANY ($1)`,
    [userIds],
  );
  return rows.map(row => row.profile);
}

export async function getUserProfile(
  db: Queryable,
  userId: string,
): Promise<Schemas['UserProfile']> {
  const [profile] = await findUserProfiles(db, [userId]);
  if (!profile) throw new Error(`No user has the userId ${userId}`);
  return profile;
}

export async function findEnabledUser(
  db: Queryable,
  username: string,
): Promise<{ profile: Schemas['UserProfile']; pinHash: string } | undefined> {
  const [row] = await queryRows<{ profile: Schemas['UserProfile']; pinHash: string }>(
    db,
    `SELECT ${USER_PROFILE_JSON} AS profile, pin_hash AS "pinHash"
     FROM users WHERE username = $1 AND disabled_at IS NULL`,
    [normaliseUsername(username)],
  );
  return row;
}
