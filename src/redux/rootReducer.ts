import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import { authSlice } from './authSlice';
import { connectionSlice } from './connectionSlice';
import { type AppServices, baseApi } from '../services/baseApi';

export const rootReducer = combineSlices(baseApi, authSlice, connectionSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
