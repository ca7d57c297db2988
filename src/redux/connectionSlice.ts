import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isSocketConnected: false },
  reducers: {
    socketConnected: () => ({ isSocketConnected: true }),
    socketDisconnected: () => ({ isSocketConnected: false }),
  },
  selectors: { selectIsSocketConnected: state => state.isSocketConnected },
});

export const { socketConnected, socketDisconnected } = connectionSlice.actions;
export const { selectIsSocketConnected } = connectionSlice.selectors;
