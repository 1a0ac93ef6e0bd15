import { Stack } from '../../../navigation/stack';
import { TillApprovalScreen } from './approvals/TillApprovalScreen';
import { BookingScreen } from './bookings/BookingScreen';
import { NewBookingScreen } from './bookings/NewBookingScreen';
import { ReceiptScreen } from './takings/ReceiptScreen';

export type ShopStackParams = {
  Receipt: { receiptId: string; date: string };
  Booking: { bookingId: string; date: string };
  NewBooking: { date: string };
  TillApproval: { approvalId: string };
};

export function renderShopScreens() {
  return (
    <>
      <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
      <Stack.Screen name="Booking" getComponent={() => BookingScreen} />
      <Stack.Screen name="NewBooking" getComponent={() => NewBookingScreen} />
      <Stack.Screen
        name="TillApproval"
        getComponent={() => TillApprovalScreen}
        getId={({ params }) => params.approvalId}
      />
    </>
  );
}
