import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '../../design-system';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'system' as Appearance,
  reducers: { appearanceChanged: (_state, action: PayloadAction<Appearance>) => action.payload },
});

export const { appearanceChanged } = appearanceSlice.actions;
