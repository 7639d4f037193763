import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {buildBid, buildData, buildProfile, buildSentBid} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {fillField, getVisibleText, openApp, openSetting, pressButton} from './support/app';

const DATA = buildData({
  profile: buildProfile({logoLocalUri: SAMPLE_IMAGE_URI}),
  settings: {rates: {concretePerYdCents: 19500}},
  bids: [
    buildSentBid({number: 1}),
    buildBid({number: 2, customer: {name: 'Muñoz'}, notes: 'Dog in the yard 🐕'}),
  ],
});

const createEmail = () => `owner-${randomUUID().slice(0, 8)}@keystone.example`;

const signIn = async (page, email) => {
  await fillField(page, 'Your email', email);
  await pressButton(page, 'Email me a code');
  await getVisibleText(page, 'Check your email').waitFor();
  const mails = await (await page.request.get(`${process.env.PREVIEW_URL}/mailbox`)).json();
  await fillField(page, '6-digit code', mails.findLast(mail => mail.email === email).code);
  await page.getByRole('heading', {name: 'Restore', exact: true}).waitFor();
};

const openSignedIn = async (page, email) => {
  await openApp(page, {data: DATA});
  await openSetting(page, 'Backup & Restore');
  await signIn(page, email);
};

const readUserData = page =>
  page.evaluate(() => {
    const {profile, settings, bids} = window.preview.store.getState();
    return {
      profile: {...profile, logoRemoteUrl: null},
      settings,
      bids: Object.values(bids.entities),
    };
  });

test('a new phone gets everything that the old phone backed up', async ({page, browser}) => {
  const email = createEmail();
  const newPage = await browser.newPage();

  await test.step('back up the old phone', async () => {
    await openSignedIn(page, email);
    await pressButton(page, 'Back up now');
    // The server dates a backup by the real clock.
    await expect(getVisibleText(page, /^Last backup .*[AP]M$/)).toBeVisible();
  });

  await test.step('restore from Onboarding', async () => {
    await openApp(newPage);
    await pressButton(newPage, 'Restore from a backup');
    await signIn(newPage, email);
    await pressButton(newPage, /2 bids/);
    await pressButton(newPage, 'Restore');
    await expect(getVisibleText(newPage, 'Muñoz')).toBeVisible();
  });

  await test.step('the reminder is scheduled', () =>
    expect
      .poll(() => newPage.evaluate(() => window.preview.services.notifications.scheduled))
      .toMatchObject([{id: 'bid-1'}]));

  await test.step('the data is the same after a relaunch', async () => {
    await newPage.reload();
    await getVisibleText(newPage, 'Muñoz').waitFor();
    expect(await readUserData(newPage)).toEqual(DATA);
  });

  await test.step('the quote has the logo and the same total', async () => {
    await pressButton(newPage, /^Alvarez/);
    await pressButton(newPage, 'Preview Quote');
    await expect(newPage.getByAltText('Company logo')).toHaveAttribute('src', SAMPLE_IMAGE_URI);
    await expect(getVisibleText(newPage, '$3,420.78')).toBeVisible();
  });

  await test.step('the next bid takes the next number', async () => {
    await pressButton(newPage, 'Back');
    await pressButton(newPage, 'Back');
    await pressButton(newPage, 'New Bid');
    await pressButton(newPage, 'Start free trial');
    await pressButton(newPage, 'New Bid');
    await fillField(newPage, 'Customer name', 'Chen');
    await pressButton(newPage, 'Save');
    await expect(getVisibleText(newPage, /^#3$/)).toBeVisible();
  });

  await newPage.close();
});

test('a backup without a connection says so and changes no data', async ({page, context}) => {
  await openSignedIn(page, createEmail());
  await context.setOffline(true);

  await pressButton(page, 'Back up now');

  await expect(getVisibleText(page, /^You're offline$/)).toBeVisible();
  expect(await readUserData(page)).toEqual(DATA);
});
