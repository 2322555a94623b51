import type { ApiSchemas } from '../../../shared/api';
import type { Theme } from '../../../shared/config';
import type { MapPosition } from '../../../shared/navigation';

type ThemeColorName = 'background' | 'foreground' | 'secondary' | 'fill' | 'faintFill';

/** What assets/map/map.js receives, as JSON. */
export type MapMessage =
  | {
      type: 'view';
      colors: Pick<Theme, ThemeColorName> & { marker: string };
      position: MapPosition;
      plan: ApiSchemas['SiteMap']['plan'];
      isOnSitePlan: boolean;
    }
  | { type: 'zoom'; delta: 1 | -1 }
  | { type: 'center' };
