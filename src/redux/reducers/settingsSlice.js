import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS} from '~domain/settings/defaults';
import {addBid} from './bidsSlice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: {
      prepare: changes => ({payload: {...changes, updatedAt: new Date().toISOString()}}),
      reducer: (state, action) => Object.assign(state, action.payload),
    },
  },
  extraReducers: builder =>
    builder.addCase(addBid, (state, action) => {
      state.nextBidNumber = action.payload.number + 1;
    }),
});

export const {updateSettings} = settingsSlice.actions;

export const selectSettings = state => state.settings;

export const selectFollowUpDays = state => state.settings.followUpDays;

export default settingsSlice.reducer;
