import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ShopState {
  /** The day that the bookings list shows, YYYY-MM-DD. Null follows today. */
  bookingDate: string | null;
}

const initialState: ShopState = { bookingDate: null };

export const shopSlice = createSlice({
  name: 'shop',
  initialState,
  reducers: {
    bookingDateSelected(state, { payload }: PayloadAction<string | null>) {
      state.bookingDate = payload;
    },
  },
  selectors: { selectBookingDate: state => state.bookingDate },
});

export const { bookingDateSelected } = shopSlice.actions;
export const { selectBookingDate } = shopSlice.selectors;
