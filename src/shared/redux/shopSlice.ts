import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ShopState {
  /** The day that the bookings list shows, YYYY-MM-DD. Null follows today. */
  bookingDate: string | null;
  /** The day whose takings are shown, in the same form. */
  takingsDate: string | null;
}

const initialState: ShopState = { bookingDate: null, takingsDate: null };

export const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    bookingDateSelected(state, { payload }: PayloadAction<string | null>) {
      state.bookingDate = payload;
    },
    takingsDateSelected(state, { payload }: PayloadAction<string | null>) {
      state.takingsDate = payload;
    },
  },
  selectors: {
    selectBookingDate: state => state.bookingDate,
    selectTakingsDate: state => state.takingsDate,
  },
});

export const { bookingDateSelected, takingsDateSelected } = shopSlice.actions;
export const { selectBookingDate, selectTakingsDate } = shopSlice.selectors;
