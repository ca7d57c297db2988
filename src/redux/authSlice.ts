import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'revoked';

type AuthState =
  { status: 'restoring' } | { status: 'signedIn' } | { status: 'signedOut'; reason: SignOutReason | null };

export const authSlice = createSlice({
  name: 'auth',
  initialState: { status: 'restoring' } as AuthState,
  reducers: {
    signedIn: (): AuthState => ({ status: 'signedIn' }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>): AuthState => ({
      status: 'signedOut',
      reason: action.payload,
    }),
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectWasSessionRevoked: state => state.status === 'signedOut' && state.reason === 'revoked',
  },
});

export const { signedIn, signedOut } = authSlice.actions;
export const { selectAuthStatus, selectWasSessionRevoked } = authSlice.selectors;
