import { afterAll, expect, it } from 'vitest';
import { startTestSystem, TEST_PIN, type TestUser } from './support/testSystem.js';

const NEW_PIN = '908172';
const { system, stop } = await startTestSystem();
afterAll(stop);

function changePin({ token }: TestUser, currentPin = TEST_PIN, newPin = NEW_PIN) {
  return system.request(token).post('/auth/pin').send({ currentPin, newPin });
}

async function getSignInStatus({ username }: TestUser, pin: string) {
  const body = { username, pin, deviceId: 'phone' };
  return (await system.request().post('/auth/login').send(body)).status;
}

it('replaces the PIN', async () => {
  const user = await system.addSignedInUser();
  await changePin(user).expect(204);

  expect(await getSignInStatus(user, TEST_PIN)).toBe(401);
  expect(await getSignInStatus(user, NEW_PIN)).toBe(200);
});

it("keeps the caller's session and revokes the user's other sessions", async () => {
  const user = await system.addSignedInUser();
  const otherPhone = await system.signIn(user.username);
  await changePin(user).expect(204);

  expect((await system.request(user.token).get('/alarms')).status).toBe(200);
  expect((await system.request(otherPhone.token).get('/alarms')).status).toBe(401);
});

it('throttles after five wrong values of currentPin', async () => {
  const user = await system.addSignedInUser();
  for (let index = 0; index < 5; index++) await changePin(user, '0000').expect(403);

  expect((await changePin(user)).status).toBe(429);
});

it('returns 400 for a newPin of three digits', async () => {
  expect((await changePin(await system.addSignedInUser(), TEST_PIN, '123')).status).toBe(400);
});
