import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'revoked';

type AuthState =
  | { status: 'restoring' }
  | { status: 'signedIn'; userId: string }
  | { status: 'signedOut'; reason: SignOutReason | null };

export const authSlice = createSlice({
  name: 'auth',
  initialState: { status: 'restoring' } as AuthState,
  reducers: {
    signedIn: (_state, { payload: userId }: PayloadAction<string>): AuthState => ({
      status: 'signedIn',
      userId,
    }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>): AuthState => ({
      status: 'signedOut',
      reason: action.payload,
    }),
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectUserId: state => (state.status === 'signedIn' ? state.userId : null),
    selectWasSessionRevoked: state => state.status === 'signedOut' && state.reason === 'revoked',
  },
});

export const { signedIn, signedOut } = authSlice.actions;
export const { selectAuthStatus, selectUserId, selectWasSessionRevoked } = authSlice.selectors;
