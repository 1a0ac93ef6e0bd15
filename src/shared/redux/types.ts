import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../../services/appServices';
import type { Mirror } from '../storage/mirror';
import type { RootState } from './rootReducer';

export interface ThunkServices extends AppServices {
  mirror: Mirror;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
