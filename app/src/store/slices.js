import { createAction, createSlice } from '@reduxjs/toolkit';

/** Empties everything that belongs to a user. */
export const sessionEnded = createAction('session/ended');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { restored: false, token: null, user: null, expiredFor: null },
  reducers: {
    sessionStarted: (_, { payload: { token, user } }) => ({ restored: true, token, user, expiredFor: null }),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (_, { payload }) => ({
      restored: true,
      token: null,
      user: null,
      expiredFor: payload?.expiredFor ?? null,
    })),
});

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: { connectionChanged: (_, { payload: online }) => ({ online }) },
});

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: { outboxChanged: (_, { payload: items }) => items },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const rememberedSlice = createSlice({
  name: 'remembered',
  initialState: {},
  reducers: {
    rememberedLoaded: (_, { payload: values }) => values,
    valueRemembered(values, { payload: { key, value } }) {
      values[key] = value;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
});

export const { sessionStarted } = sessionSlice.actions;
export const { connectionChanged } = connectionSlice.actions;
export const { outboxChanged } = outboxSlice.actions;
export const { rememberedLoaded, valueRemembered } = rememberedSlice.actions;

/** Says that the server turned down this token; the session ends if it is still the one in use. */
export const tokenRefused = createAction('session/tokenRefused');
