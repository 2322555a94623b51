import type { RouteTarget } from './routes';

export const TALK_ROUTE: RouteTarget = {
  name: 'Tabs',
  params: { screen: 'Call', params: { section: 'talk' } },
};

export const BABY_PHONE_ROUTE: RouteTarget = {
  name: 'Tabs',
  params: { screen: 'Safety', params: { section: 'babyPhone' } },
};
