import { z } from 'zod';
import { getTestLogin, readDevelopmentSite, type Installation } from '../../dev/installation';

/** Marks the user's first group as the only required one, and resolves to its name. */
export async function requireFirstGroup(installation: Installation, username: string) {
  const [groupName] = getTestLogin(username).groupNames;
  const groups = z.array(z.object({ name: z.string() })).parse(readDevelopmentSite().groups);
  await installation.applySite({
    groups: groups.map(({ name }) => ({ name, isRequired: name === groupName })),
  });
  return groupName;
}
