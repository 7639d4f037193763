import {fireEvent, screen} from '@testing-library/react-native';
import {buildBid, buildProfile, EXPIRED_TRIAL} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {SAMPLE_BID} from '~dev/sampleJob';
import {renderQuote} from '~test/actions/bids';
import {getButton, pressButton} from '~test/actions/controls';
import {advanceTime} from '~test/renderApp';

describe('sending', () => {
  const filePath = '/cache/Quote-42-Alvarez.pdf';

  test.each([
    ['Email', {method: 'sendEmail', recipient: 'alvarez@example.com', filePath}],
    ['Text', {method: 'sendSms', recipient: '(614) 555-0177', imageUri: SAMPLE_IMAGE_URI}],
    ['Share PDF', {method: 'shareFile', filePath}],
  ])(
    '%s opens with the quote attached and the total in the message',
    async (label, expectedContent) => {
      const {services} = await renderQuote(SAMPLE_BID);

      await pressButton(label);

      expect(services.sharing.sent).toMatchObject([
        {...expectedContent, message: expect.stringContaining('Total: $16,663.90')},
      ]);
    },
  );

  test('Print prints the PDF', async () => {
    const {services} = await renderQuote(SAMPLE_BID);

    await pressButton('Print');

    expect(services.printing.jobs).toEqual([{filePath, jobName: 'Quote-42-Alvarez'}]);
  });

  test.each([
    ['Email', 'pdf', "Couldn't email the quote"],
    ['Email', 'sharing', "Couldn't email the quote"],
    ['Text', 'viewCapture', "Couldn't text the quote"],
    ['Print', 'printing', "Couldn't print the quote"],
  ])('%s leaves the bid a draft when %s fails', async (label, serviceName, expectedTitle) => {
    const {services, getBid} = await renderQuote();
    services[serviceName].outcome = 'failed';

    await pressButton(label);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getBid()).toEqual(buildBid());
    expect(services.notifications.scheduled).toEqual([]);
  });

  test('returns the bid to Draft when the user says that it was not sent', async () => {
    const {getBid} = await renderQuote();
    await pressButton('Email');

    await pressButton('Not sent? Keep as draft');

    expect(getBid()).toMatchObject({status: 'draft', sentAt: null});
  });

  test('opens the composer only after the permission prompt is answered', async () => {
    const {services} = await renderQuote();
    services.notifications.requestPermission = () =>
      new Promise(resolve => setTimeout(resolve, 5000, 'denied'));
    await pressButton('Email');
    expect(services.sharing.sent).toHaveLength(0);

    await advanceTime(5000);

    expect(services.sharing.sent).toHaveLength(1);
  });

  test('says what to add to a bid that has no scope', async () => {
    await renderQuote(buildBid({sections: []}));

    expect(screen.getByText(/^Add a section or an extra/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Email'})).not.toBeOnTheScreen();
  });

  test('opens the Paywall instead without a subscription', async () => {
    const {services} = await renderQuote(buildBid(), {
      entitlement: EXPIRED_TRIAL,
    });

    await pressButton('Email');

    expect(getButton('Restore Purchases')).toBeOnTheScreen();
    expect(services.sharing.sent).toEqual([]);
  });

  describe('a text while the logo is loading', () => {
    let services;

    const finishLogoLoad = () => {
      fireEvent(screen.getByLabelText('Company logo'), 'loadEnd');
      return advanceTime(0);
    };

    beforeEach(async () => {
      ({services} = await renderQuote(buildBid(), {
        profile: buildProfile({logoLocalUri: SAMPLE_IMAGE_URI}),
      }));
      await pressButton('Text');
    });

    test('shows progress and blocks a second send', () => {
      expect(getButton('Text')).toBeBusy();
      expect(getButton('Email')).toBeDisabled();
    });

    test('waits for the logo', async () => {
      expect(services.sharing.sent).toHaveLength(0);

      await finishLogoLoad();

      expect(services.sharing.sent).toHaveLength(1);
    });
  });

  test('sends nothing when the user leaves before the PDF is ready', async () => {
    const {services, getBid} = await renderQuote();
    services.pdf.createFile = () => new Promise(resolve => setTimeout(resolve, 5000, filePath));
    await pressButton('Email');

    await pressButton('Back');
    await advanceTime(5000);

    expect(services.sharing.sent).toEqual([]);
    expect(getBid().status).toBe('draft');
  });
});
