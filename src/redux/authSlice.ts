import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'revoked';

type AuthState =
  | { status: 'restoring' }
  | { status: 'signedIn'; userId: string }
  | { status: 'signedOut'; reason: SignOutReason | 'missingTokens' | null };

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
    tokensNotFound: (): AuthState => ({ status: 'signedOut', reason: 'missingTokens' }),
    tokenReadRetried: (): AuthState => ({ status: 'restoring' }),
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectAreTokensMissing: state => state.status === 'signedOut' && state.reason === 'missingTokens',
    selectUserId: state => (state.status === 'signedIn' ? state.userId : null),
    selectWasSessionRevoked: state => state.status === 'signedOut' && state.reason === 'revoked',
  },
});

export const { signedIn, signedOut, tokensNotFound, tokenReadRetried } = authSlice.actions;
export const { selectAreTokensMissing, selectAuthStatus, selectUserId, selectWasSessionRevoked } =
  authSlice.selectors;
