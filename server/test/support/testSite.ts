import type { SiteInput } from '../../src/site/siteSchema.js';

export const testSite = {
  name: 'Test Hospital',
  contactEmail: 'duty@hospital.example',
  groups: [
    { name: 'ward' },
    { name: 'supervisors' },
    { name: 'security' },
    { name: 'technicians' },
  ],
  policies: {
    nurse: { steps: [{ groupNames: ['ward'] }, { groupNames: ['supervisors'] }] },
    fire: {
      responseMode: 'all',
      canResolve: true,
      steps: [{ groupNames: ['security'] }, { groupNames: ['supervisors'] }],
    },
    information: { responseMode: 'none', steps: [{ groupNames: ['ward'] }] },
    general: {
      canResolve: true,
      steps: [{ groupNames: ['technicians'] }, { groupNames: ['supervisors'] }],
    },
  },
  routing: {
    rules: [
      { types: ['nurse'], policy: 'nurse' },
      { types: ['fire', 'emergency'], policy: 'fire' },
      { types: ['other'], priorities: [5], policy: 'information' },
    ],
    fallbackPolicy: 'general',
  },
} satisfies SiteInput;
