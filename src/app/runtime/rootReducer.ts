import { combineSlices } from '@reduxjs/toolkit';
import { settingsSlice } from '../../entities/settings';
import { navigationSlice } from '../../shared/navigation';

// prettier-ignore
export const rootReducer = combineSlices(
  navigationSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
