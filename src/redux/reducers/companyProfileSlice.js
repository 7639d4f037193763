import {createSlice} from '@reduxjs/toolkit';
import {v4 as createId} from 'uuid';

const companyProfileSlice = createSlice({
  name: 'profile',
  initialState: null,
  reducers: {
    setCompanyProfile: (state, action) => action.payload,
  },
});

export const selectProfile = state => state.profile;

/** `fields` holds every field of the profile that the user edits. */
export const saveProfile = fields => (dispatch, getState) => {
  const profile = selectProfile(getState());
  dispatch(
    companyProfileSlice.actions.setCompanyProfile({
      ...fields,
      id: profile?.id ?? createId(),
      logoRemoteUrl: fields.logoLocalUri === profile?.logoLocalUri ? profile.logoRemoteUrl : null,
      updatedAt: new Date().toISOString(),
    }),
  );
};

export default companyProfileSlice.reducer;
