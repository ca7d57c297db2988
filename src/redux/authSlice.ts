import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'revoked';

type AuthState =
  | { status: 'restoring' }
  | { status: 'signedIn'; userId: string }
  | { status: 'signedOut'; reason: SignOutReason | 'unreadableTokens' | null };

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
    /** Shows Sign in like `signedOut`, but deletes nothing, because a later read may succeed. */
    tokenReadFailed: (): AuthState => ({ status: 'signedOut', reason: 'unreadableTokens' }),
    tokenReadRetried: (): AuthState => ({ status: 'restoring' }),
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectAreTokensUnreadable: state => state.status === 'signedOut' && state.reason === 'unreadableTokens',
    selectUserId: state => (state.status === 'signedIn' ? state.userId : null),
    selectWasSessionRevoked: state => state.status === 'signedOut' && state.reason === 'revoked',
  },
});

export const { signedIn, signedOut, tokenReadFailed, tokenReadRetried } = authSlice.actions;
export const { selectAreTokensUnreadable, selectAuthStatus, selectUserId, selectWasSessionRevoked } =
  authSlice.selectors;
