import credentials from '../credentials.json';
import { Colleague, type Installation } from '../installation';
import { seedAlarms } from './seedAlarms';
import { seedTasks } from './seedTasks';

export interface SeedContext {
  installation: Installation;
  getColleague(username: string): Colleague;
}

// prettier-ignore
const SEED_STEPS: ((context: SeedContext) => Promise<void>)[] = [
  seedAlarms,
  seedTasks,
];

/** Fills a new installation with a working day, through the public API. */
export async function seedHospital(installation: Installation): Promise<void> {
  const colleagues = await Promise.all(
    credentials.users.map(({ username }) => Colleague.signIn(installation, username)),
  );
  function getColleague(username: string): Colleague {
    const colleague = colleagues.find(({ session }) => session.user.username === username);
    if (!colleague) throw new Error(`credentials.json has no user "${username}"`);
    return colleague;
  }

  for (const runStep of SEED_STEPS) await runStep({ installation, getColleague });
  colleagues.forEach(colleague => colleague.disconnect());
}
