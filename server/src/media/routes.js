import {Router} from 'express';
import {ApiError} from '../errors.js';
import {computeSha256} from '../hashes.js';
import {formatLogoUrl} from './logoUrl.js';
import {findLogo, upsertLogo} from './queries.js';

const IMAGE_FORMATS = [
  {contentType: 'image/png', signature: Buffer.from('89504e470d0a1a0a', 'hex')},
  {contentType: 'image/jpeg', signature: Buffer.from('ffd8ff', 'hex')},
];

const detectContentType = content => {
  const format = IMAGE_FORMATS.find(({signature}) =>
    signature.equals(content.subarray(0, signature.length)),
  );
  if (!format) {
    throw new ApiError('unsupported_media_type', 'logo must be a PNG or JPEG image');
  }
  return format.contentType;
};

export const createMediaRouter = ({db}) => {
  const router = Router();

  router.put('/media/logo', async (req, res) => {
    const content = req.files[0].buffer;
    const contentType = detectContentType(content);
    const hash = computeSha256(content);
    const {userId} = req.auth;
    await upsertLogo(db, {userId, hash, contentType, content, uploadedAt: new Date()});
    res.json({logoRemoteUrl: formatLogoUrl(hash)});
  });

  router.get('/media/logo/:hash', async (req, res) => {
    const logo = await findLogo(db, req.auth.userId, req.params.hash);
    if (!logo) {
      throw new ApiError('not_found', `No logo with hash ${req.params.hash}`);
    }
    res.type(logo.contentType).send(logo.content);
  });

  return router;
};
