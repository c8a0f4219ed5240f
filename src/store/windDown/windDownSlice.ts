import { createSlice } from '@reduxjs/toolkit';

export const windDownSlice = createSlice({ name: 'windDown', initialState: {}, reducers: {} });
