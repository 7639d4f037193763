import {screen} from '@testing-library/react-native';
import {buildBid, buildProfile, buildSentBid} from '~dev/builders';
import {SAMPLE_BID, SAMPLE_JOB} from '~dev/sampleJob';
import {renderQuote} from '~test/actions/bids';
import {pressButton} from '~test/actions/controls';
import {setAppState} from '~test/renderApp';

const AMOUNT_PATTERN = /\$[\d,]+\.\d\d/;
const EXPECTED_AMOUNTS = new Set([
  '$11,077.95',
  '$1,102.77',
  '$3,502.95',
  '$15,683.67',
  '$980.23',
  '$16,663.90',
  '$1,666.39',
]);

const getPdfText = ({pdf}) => pdf.files[0].html.split('<body>')[1].replace(/<[^>]*>/g, ' ');

describe('the document', () => {
  test('shows the amounts of the quote on the screen, and no others', async () => {
    await renderQuote(SAMPLE_BID);

    const amounts = screen
      .getAllByText(AMOUNT_PATTERN)
      .map(text => AMOUNT_PATTERN.exec(text.props.children)[0]);
    expect(new Set(amounts)).toEqual(EXPECTED_AMOUNTS);
  });

  test('has the same amounts in the PDF, and no others', async () => {
    const {services} = await renderQuote(SAMPLE_BID);

    await pressButton('Print');

    const amounts = getPdfText(services).match(new RegExp(AMOUNT_PATTERN, 'g'));
    expect(new Set(amounts)).toEqual(EXPECTED_AMOUNTS);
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

  test('dates a quote sent at 11:30 pm that day', async () => {
    jest.setSystemTime(new Date('2027-03-02T23:30:00-05:00'));
    const {services} = await renderQuote();

    await pressButton('Email');

    expect(screen.getByText('March 2, 2027')).toBeOnTheScreen();
    expect(getPdfText(services)).toMatch(/March 2, 2027\s+Valid through April 1, 2027/);
  });

  test('dates a preview that stayed open overnight on the day of the send', async () => {
    const {services, getBid} = await renderQuote();
    jest.setSystemTime(new Date('2027-03-03T08:00:00-05:00'));
    await setAppState('active');

    await pressButton('Email');

    expect(getPdfText(services)).toContain('March 3, 2027');
    expect(getBid().sentAt).toBe('2027-03-03T13:00:00.000Z');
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
