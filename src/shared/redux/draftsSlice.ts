import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unsent input by key, such as `conversation/<id>`. Each feature defines the shape of its values. */
export type Drafts = Record<string, unknown>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftsRestored: (state, action: PayloadAction<Drafts>) => ({ ...action.payload, ...state }),
    draftChanged(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      if (payload.value === undefined) {
        delete state[payload.key];
      } else {
        state[payload.key] = payload.value;
      }
    },
  },
});

export const { draftsRestored, draftChanged } = draftsSlice.actions;
