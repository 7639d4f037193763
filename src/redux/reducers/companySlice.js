import {createSlice} from '@reduxjs/toolkit';
import {v4 as createId} from 'uuid';

const companySlice = createSlice({
  name: 'profile',
  initialState: null,
  reducers: {
    profileSaved: (state, action) => action.payload,
  },
});

export const selectProfile = state => state.profile;

/** `fields` holds every field of the profile that the user edits. */
export const saveProfile = fields => (dispatch, getState) => {
  const profile = selectProfile(getState());
  dispatch(
    companySlice.actions.profileSaved({
      ...fields,
      id: profile?.id ?? createId(),
      logoRemoteUrl: fields.logoLocalUri === profile?.logoLocalUri ? profile.logoRemoteUrl : null,
      updatedAt: new Date().toISOString(),
    }),
  );
};

export default companySlice.reducer;
