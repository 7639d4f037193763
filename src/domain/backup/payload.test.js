import {buildBid, buildData, buildProfile, buildSection} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {FORMAT_1_DATA} from '~test/fixtures/format1';
import {buildPayload, parsePayload} from './payload';

const PAYLOAD = buildPayload(buildData({bids: [buildBid()]}), null);

test('names the logo without holding it', () => {
  const data = buildData({profile: buildProfile({logoLocalUri: SAMPLE_IMAGE_URI})});

  expect(buildPayload(data, '/media/logo/abc').profile).toMatchObject({
    logoLocalUri: null,
    logoRemoteUrl: '/media/logo/abc',
  });
});

test('opens a backup in format 1', () => {
  const {profile, settings, bids} = FORMAT_1_DATA;

  expect(parsePayload({formatVersion: 1, profile, settings, bids})).toEqual({
    profile,
    settings,
    bids,
  });
});

test('reports a newer format before it validates the data', () => {
  expect(() => parsePayload({...PAYLOAD, formatVersion: 99, settings: {}})).toThrow(
    expect.objectContaining({code: 'newer_format'}),
  );
});

test.each([
  ['no format version', {formatVersion: undefined}],
  ['an empty profile', {profile: {}}],
  ['empty settings', {settings: {}}],
  [
    'a thickness out of range',
    {bids: [buildBid({sections: [{...buildSection(), thicknessIn: 1}]})]},
  ],
  ['two bids with one id', {bids: [buildBid(), buildBid()]}],
])('rejects a payload with %s', (_name, overrides) => {
  expect(() => parsePayload({...PAYLOAD, ...overrides})).toThrow(
    expect.objectContaining({code: 'invalid_format'}),
  );
});
