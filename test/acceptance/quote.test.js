import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {SAMPLE_JOB} from '~dev/sampleData';
import {selectBids} from '~redux/reducers/bidsSlice';
import {buildBid, buildEntitlement, buildProfile, buildSentBid} from '~test/builders';
import {advanceTime, relaunchApp, renderApp, setAppState} from '~test/renderApp';
import {fillField, openSetting, openTab, pressButton, pressControl} from '~test/userActions';

const AMOUNT_PATTERN = /\$[\d,]+\.\d\d/;

const openQuote = async () => {
  await pressButton(/^Alvarez/);
  await pressButton('Preview Quote');
};

const renderQuote = async (bid = buildBid(), data = {}) => {
  const app = await renderApp({bids: [bid], ...data});
  await openQuote();
  return app;
};

const getOnlyBid = store => selectBids(store.getState())[0];

const getPdfText = ({pdf}) => pdf.files[0].html.split('<body>')[1].replace(/<[^>]*>/g, ' ');

const setLogo = async () => {
  await openSetting(/Company profile/);
  await pressButton('Add your logo');
  await pressButton('Save');
  await openTab('Bids');
};

describe('acceptance checks', () => {
  test('6: a Quick Bid of 400 ft² at $8.00 is $3,200.00 and converts to a draft', async () => {
    const {store} = await renderApp();
    await openTab('Quick Bid');
    await pressControl('radio', 'Square feet');
    await fillField('Area', '400');
    await fillField('Price', '8.00');
    expect(screen.getByText('$3,200.00')).toBeOnTheScreen();

    await pressButton('Convert to Bid');
    await fillField('Customer name', 'Okafor');
    await pressButton('Create Bid');

    expect(
      screen.getByRole('button', {name: /^Driveway.*Not measured yet.*400 ft²/}),
    ).toBeOnTheScreen();
    expect(getOnlyBid(store)).toMatchObject({
      status: 'draft',
      priceOverrideCents: 320000,
      sections: [{lengthFt: 20, widthFt: 20}],
    });
  });

  test('7: a quote shows the logo set in Settings and the company name', async () => {
    await renderApp({bids: [buildBid()]});
    await setLogo();

    await openQuote();

    expect(screen.getByLabelText('Company logo')).toHaveProp('source', {uri: SAMPLE_IMAGE_URI});
    expect(screen.getByText('Keystone Flatwork')).toBeOnTheScreen();
  });

  test('8: emailing a draft makes it active, with a reminder in 7 days', async () => {
    const {services, store} = await renderQuote();

    await pressButton('Email');

    const {status, sentAt} = getOnlyBid(store);
    expect({status, sentAt}).toEqual({
      status: 'active',
      sentAt: expect.stringMatching(/^2027-03-02T15:00/),
    });
    expect(services.notifications.scheduled).toMatchObject([
      {id: 'bid-1', fireAt: Date.parse(sentAt.replace('03-02', '03-09'))},
    ]);
  });
});

describe('the document', () => {
  test('has the same amounts on the screen and in the PDF, and no others', async () => {
    const expectedAmounts = new Set([
      '$11,077.95',
      '$1,102.77',
      '$3,502.95',
      '$15,683.67',
      '$980.23',
      '$16,663.90',
      '$1,666.39',
    ]);
    const {services} = await renderQuote(buildBid(SAMPLE_JOB));

    await pressButton('Print');

    expect(
      new Set(
        screen
          .getAllByText(AMOUNT_PATTERN)
          .map(text => AMOUNT_PATTERN.exec(text.props.children)[0]),
      ),
    ).toEqual(expectedAmounts);
    expect(new Set(getPdfText(services).match(new RegExp(AMOUNT_PATTERN, 'g')))).toEqual(
      expectedAmounts,
    );
  });

  test('puts no cost, markup, labor or private note in the file', async () => {
    const {services} = await renderQuote(
      buildBid({...SAMPLE_JOB, notes: 'Slow payer', markupPct: 37}),
    );

    await pressButton('Email');

    expect(services.pdf.files[0].html).not.toMatch(/Slow payer|37%|\$150\.00/);
    expect(getPdfText(services)).not.toMatch(/cost|markup|profit|labor|hour|waste/i);
  });

  test('keeps & and < as text in the PDF', async () => {
    const {services} = await renderQuote(buildBid({customerNote: 'cracks <1/8"'}), {
      profile: buildProfile({name: 'A & B Concrete'}),
    });

    await pressButton('Print');

    expect(getPdfText(services)).toMatch(/A &amp; B Concrete.*cracks &lt;1\/8&quot;/s);
  });

  test("keeps the logo after a relaunch, when the picker's file is gone", async () => {
    const {
      services: {storage, billing},
    } = await renderApp({bids: [buildBid()]});
    await setLogo();
    const {services} = await relaunchApp(createFakeServices({storage, billing, imagePicker: null}));
    await openQuote();

    await pressButton('Print');

    expect(services.pdf.files[0].html).toContain(`src="${SAMPLE_IMAGE_URI}"`);
  });

  test('dates a quote sent at 11:30 pm that day', async () => {
    jest.setSystemTime(new Date('2027-03-02T23:30:00-05:00'));
    const {services} = await renderQuote();

    await pressButton('Email');

    expect(screen.getByText('March 2, 2027')).toBeOnTheScreen();
    expect(getPdfText(services)).toMatch(/March 2, 2027\s+Valid through April 1, 2027/);
  });

  test('dates a preview that stayed open overnight on the day of the send', async () => {
    const {services, store} = await renderQuote();
    jest.setSystemTime(new Date('2027-03-03T08:00:00-05:00'));
    await setAppState('active');

    await pressButton('Email');

    expect(getPdfText(services)).toContain('March 3, 2027');
    expect(getOnlyBid(store).sentAt).toBe('2027-03-03T13:00:00.000Z');
  });

  test("says that an expired quote goes out with today's date", async () => {
    await renderQuote(buildSentBid({sentAt: '2027-01-05T15:00:00.000Z'}));

    expect(screen.getByText(/goes out with today's date/)).toBeOnTheScreen();
    expect(screen.getByText('Valid through April 1, 2027')).toBeOnTheScreen();
  });

  test('shows long terms in full', async () => {
    const quoteTerms = 'The owner marks sprinkler lines.\n'.repeat(150).trim();
    const {services} = await renderQuote(buildBid(), {settings: {quoteTerms}});

    await pressButton('Print');

    expect(screen.getByText(quoteTerms)).not.toHaveProp('numberOfLines');
    expect(getPdfText(services)).toContain(quoteTerms);
  });

  test('stays light in the dark theme', async () => {
    await renderQuote(buildBid(), {settings: {appearance: 'dark'}});

    expect(screen.getByText('Keystone Flatwork')).toHaveStyle({color: '#10375C'});
  });
});

describe('sending', () => {
  const filePath = '/cache/Quote-42-Alvarez.pdf';

  test.each([
    ['Email', {method: 'sendEmail', recipient: 'alvarez@example.com', filePath}],
    ['Text', {method: 'sendSms', recipient: '(614) 555-0177', imageUri: SAMPLE_IMAGE_URI}],
    ['Share PDF', {method: 'shareFile', filePath}],
  ])(
    '%s opens with the quote attached and the total in the message',
    async (label, expectedContent) => {
      const {services} = await renderQuote(buildBid(SAMPLE_JOB));

      await pressButton(label);

      expect(services.sharing.sent).toMatchObject([
        {...expectedContent, message: expect.stringContaining('Total: $16,663.90')},
      ]);
    },
  );

  test('a plain slab goes from the Bids list to the mail composer in 9 taps', async () => {
    const {services} = await renderApp({bids: [buildBid()]});

    await pressButton('New Bid');
    await fillField('Customer name', 'Okafor');
    await pressButton('Save');
    await pressButton('Add Section');
    await fillField('Length, feet', '30');
    await fillField('Width, feet', '20');
    await pressButton('Save');
    await pressButton('Preview Quote');
    await pressButton('Email');

    expect(services.sharing.sent).toMatchObject([{method: 'sendEmail'}]);
  });

  test('Print prints the PDF', async () => {
    const {services} = await renderQuote(buildBid(SAMPLE_JOB));

    await pressButton('Print');

    expect(services.printing.jobs).toEqual([{filePath, jobName: 'Quote-42-Alvarez'}]);
  });

  test.each([
    ['Email', 'pdf', "Couldn't email the quote"],
    ['Email', 'sharing', "Couldn't email the quote"],
    ['Text', 'viewCapture', "Couldn't text the quote"],
    ['Print', 'printing', "Couldn't print the quote"],
  ])('%s leaves the bid a draft when %s fails', async (label, serviceName, expectedTitle) => {
    const {services, store} = await renderQuote();
    services[serviceName].outcome = 'failed';

    await pressButton(label);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getOnlyBid(store)).toEqual(buildBid());
    expect(services.notifications.scheduled).toEqual([]);
  });

  test('returns the bid to Draft when the user says that it was not sent', async () => {
    const {store} = await renderQuote();
    await pressButton('Email');

    await pressButton('Not sent? Keep as draft');

    expect(getOnlyBid(store)).toMatchObject({status: 'draft', sentAt: null});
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
      entitlement: buildEntitlement({expiresAt: '2027-03-01T00:00:00.000Z'}),
    });

    await pressButton('Email');

    expect(screen.getByRole('button', {name: 'Restore Purchases'})).toBeOnTheScreen();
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
      expect(screen.getByRole('button', {name: 'Text'})).toBeBusy();
      expect(screen.getByRole('button', {name: 'Email'})).toBeDisabled();
    });

    test('waits for the logo', async () => {
      expect(services.sharing.sent).toHaveLength(0);

      await finishLogoLoad();

      expect(services.sharing.sent).toHaveLength(1);
    });
  });

  test('sends nothing when the user leaves before the PDF is ready', async () => {
    const {services, store} = await renderQuote();
    services.pdf.createFile = () => new Promise(resolve => setTimeout(resolve, 5000, filePath));
    await pressButton('Email');

    await pressButton('Back');
    await advanceTime(5000);

    expect(services.sharing.sent).toEqual([]);
    expect(getOnlyBid(store).status).toBe('draft');
  });
});
