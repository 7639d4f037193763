import {
  buildBid,
  buildLineItem,
  buildProfile,
  buildSection,
  buildSettings,
  TEST_NOW,
} from '~dev/builders';
import {lightPalette} from '~theme';
import {buildQuote} from './content';
import {renderQuoteHtml} from './html';

const renderWithText = text => {
  const contact = {name: text, phone: text, email: text};
  const bid = buildBid({
    customer: {...contact, siteAddress: text},
    jobName: text,
    customerNote: text,
    sections: [buildSection({name: text})],
    lineItems: [buildLineItem({name: text})],
  });
  const profile = buildProfile({
    ...contact,
    licenseNo: text,
    addressLines: [text],
    logoLocalUri: `data:image/${text}`,
  });
  const quote = buildQuote(bid, {
    profile,
    settings: buildSettings({quoteTerms: text}),
    now: TEST_NOW,
  });
  return renderQuoteHtml(quote, lightPalette);
};

test('escapes each of the 14 texts that a user supplies', () => {
  const html = renderWithText('"><b>&');

  expect(html.match(/&quot;&gt;&lt;b&gt;&amp;/g)).toHaveLength(14);
  expect(html).not.toContain('<b>');
});

test('prints no placeholder for an absent value', () => {
  const [, body] = renderWithText('').split('<body>');

  expect(body).not.toMatch(/null|undefined|false|object/);
});

test('forbids scripts and network requests', () => {
  expect(renderWithText('Patio')).toContain(
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none';`,
  );
});
