import supertest from 'supertest';
import {buildBackup, buildEmail} from './builders.js';

const createUserClient = (url, email, token) => {
  const request = supertest.agent(url).auth(token, {type: 'bearer'});
  return {
    email,
    token,
    request,
    postBackup: (body = buildBackup()) => request.post('/backups').type('json').send(body),
    postGzippedBackup: bytes =>
      request
        .post('/backups')
        .type('json')
        .set('Content-Encoding', 'gzip')
        .serialize(body => body)
        .send(bytes),
    putLogo: content => request.put('/media/logo').attach('logo', content, 'logo.png'),
  };
};

export const createApiClient = (url, smtpServer) => {
  const request = supertest(url);
  const postCode = email => request.post('/auth/code').send({email});
  const postVerify = (email, code) => request.post('/auth/verify').send({email, code});

  const receiveCode = async email => {
    await postCode(email).expect(204);
    return smtpServer.getMessages(email).at(-1).code;
  };

  const signIn = async (email = buildEmail()) => {
    const {body} = await postVerify(email, await receiveCode(email)).expect(200);
    return createUserClient(url, email, body.token);
  };

  return {url, request, postCode, postVerify, receiveCode, signIn};
};
