import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { AppError, type ErrorDetails } from '../../../../../contracts/errors';
import {
  NEW_BOOKING_VERSION,
  type Booking,
  type BookingFields,
} from '../../../../../contracts/shop/bookings';
import { useConfirm, useToast } from '../../../../design-system';
import { useConfirmLeave } from '../../../../hooks/useConfirmLeave';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useServices } from '../../../../shared/context/ServicesContext';
import { getErrorMessage } from '../../../../shared/errors/getErrorMessage';
import { createBookingFormSchema, createDefaultFields, toFormValues } from './bookingFormSchema';
import { useBookingDate } from './useBookingDate';

export type BookingConflict = Extract<ErrorDetails, { code: 'booking_clash' | 'booking_changed' }>;

const TIME_ERROR_CODES = ['booking_in_past', 'booking_time_skipped', 'booking_clash'];

/** Edits `booking`, or creates a booking on `date` if it is undefined. */
export function useBookingForm(date: string, booking?: Booking) {
  const { backend } = useServices();
  const { getWallClock } = useFormatter();
  const { selectDate } = useBookingDate();
  const confirm = useConfirm();
  const showToast = useToast();
  const getNow = () => getWallClock(backend.getServerTimeMs());
  const [bookingId] = useState(() => booking?.id ?? createUuid());
  // The version that the user has seen. The server refuses a change that is made from an older one.
  const [baseline, setBaseline] = useState(booking);
  const [conflict, setConflict] = useState<BookingConflict>();
  const reference = { bookingId, version: baseline?.version ?? NEW_BOOKING_VERSION };

  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createBookingFormSchema(getNow, baseline)),
    defaultValues: toFormValues(booking ?? createDefaultFields(date, getNow())),
  });
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;
  const leaveScreen = useConfirmLeave(hasChanges);

  /** Shows `newerBooking` in every field that the user has not edited. */
  function updateBaseline(newerBooking: Booking) {
    setBaseline(newerBooking);
    form.reset(toFormValues(newerBooking), { keepDirtyValues: true });
  }

  useEffect(() => {
    if (booking && booking.version > reference.version && !hasChanges) {
      updateBaseline(booking);
    }
  });

  /** Returns false for an error that has no display of its own. */
  function showRefusal(error: ErrorDetails): boolean {
    const isTimeError = TIME_ERROR_CODES.includes(error.code);
    if (isTimeError) {
      form.setError('time', { message: getErrorMessage(error) });
    }
    if (error.code === 'booking_changed') {
      updateBaseline(error.booking);
    }
    if (error.code === 'booking_changed' || error.code === 'booking_clash') {
      setConflict(error);
      return true;
    }
    return isTimeError;
  }

  async function finishRequest(request: Promise<void>, listDate: string, successMessage: string) {
    try {
      await request;
    } catch (error) {
      if (error instanceof AppError && showRefusal(error.details)) {
        return;
      }
      throw error;
    }
    selectDate(listDate);
    showToast(successMessage, 'success');
    leaveScreen();
  }

  const save = useSubmit((fields: BookingFields) => {
    const request = backend.callAction('saveBooking', { ...reference, ...fields });
    return finishRequest(request, fields.date, 'Booking saved');
  });
  const cancel = useSubmit(() =>
    finishRequest(backend.callAction('cancelBooking', reference), date, 'Booking cancelled'),
  );

  async function cancelBooking() {
    const isConfirmed = await confirm({
      title: 'Cancel this booking?',
      text: "Its time becomes free for someone else. This can't be undone.",
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancel.submit();
    }
  }

  return {
    form,
    saveBooking: form.handleSubmit(fields => save.submit(fields)),
    isSaving: save.isSubmitting,
    cancelBooking,
    isCancelling: cancel.isSubmitting,
    conflict,
    dismissConflict: () => setConflict(undefined),
    discardChanges() {
      form.reset();
      setConflict(undefined);
    },
  };
}
