import {createSlice} from '@reduxjs/toolkit';

// Mirrors the phone's notification permission. Not stored.
const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {isPermissionDenied: false},
  reducers: {
    setPermission: (state, {payload: permission}) => {
      state.isPermissionDenied = permission === 'denied';
    },
  },
});

export const {setPermission} = remindersSlice.actions;

export const selectIsPermissionDenied = state => state.reminders.isPermissionDenied;

export default remindersSlice.reducer;
