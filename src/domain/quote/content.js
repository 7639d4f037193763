import {applySend, calculateDepositCents, getQuoteExpiresAt} from '../bids';
import {formatFullDate} from '../dates';
import {splitPrice} from '../estimate';
import {formatMoney, formatNumber, formatPercent} from '../numbers';
import {describeSectionScope, getSectionTitle} from '../sections';

const joinPresent = (texts, separator) => texts.filter(Boolean).join(separator);

const describeCompany = ({name, logoLocalUri, addressLines, phone, email, licenseNo}) => ({
  name,
  logoUri: logoLocalUri,
  address: joinPresent(addressLines, ', '),
  contacts: [phone, email, licenseNo && `Lic. ${licenseNo}`].filter(Boolean),
});

const listParties = ({customer, jobName}) =>
  [
    {heading: 'Prepared for', lines: [customer.name, customer.phone]},
    {heading: 'Job', lines: [jobName, customer.siteAddress]},
  ].flatMap(({heading, lines}) => {
    const [name, detail = ''] = lines.filter(Boolean);
    return name ? [{heading, name, detail}] : [];
  });

const describeScopeHeading = ({sections, settingsSnapshot}) =>
  sections.length > 0
    ? `Scope of work · ${formatNumber(settingsSnapshot.mixPsi)} psi concrete`
    : 'Scope of work';

const listSectionRows = bid => {
  const pricesCents = splitPrice(bid, bid.settingsSnapshot.rates, bid.totals.priceCents);
  return bid.sections.map((section, index) => ({
    id: section.id,
    section,
    title: getSectionTitle(section),
    ...describeSectionScope(section),
    price: formatMoney(pricesCents[index]),
  }));
};

// The marked-up price of a permit would reveal the markup, so the sections carry it.
const listExtraRows = ({lineItems}) =>
  lineItems.map(({id, name}) => ({
    id,
    section: null,
    title: name,
    dimensions: '',
    details: '',
    price: 'Included',
  }));

const createAmountLine = (label, cents) => ({label, amount: formatMoney(cents)});

const listTaxLines = ({taxPct, totals}) =>
  taxPct > 0
    ? [
        createAmountLine('Subtotal', totals.priceCents),
        createAmountLine(`Tax (${formatPercent(taxPct)})`, totals.taxCents),
      ]
    : [];

const describeDeposit = ({depositPct, totals}) =>
  depositPct > 0
    ? createAmountLine(
        `Deposit to schedule (${formatPercent(depositPct)})`,
        calculateDepositCents(totals, depositPct),
      )
    : null;

const listNotes = ({customerNote, settingsSnapshot}) =>
  [
    {heading: 'Note', text: customerNote},
    {heading: 'Terms', text: settingsSnapshot.quoteTerms},
  ].filter(({text}) => text !== '');

/**
 * Returns everything that the customer reads, as formatted text, for the preview and the PDF to lay
 * out. It describes the bid as a send at `now` leaves it, so its dates are the ones that get stored.
 */
export const buildQuote = (bid, {profile, settings, now}) => {
  const sentBid = applySend(bid, {settings, now});
  const expiresAt = getQuoteExpiresAt(sentBid.sentAt, sentBid.settingsSnapshot.quoteValidDays);

  return {
    title: `Quote #${sentBid.number}`,
    date: formatFullDate(sentBid.sentAt),
    validity: `Valid through ${formatFullDate(expiresAt)}`,
    isRedated: bid.sentAt !== null && bid.sentAt !== sentBid.sentAt,
    isExpired: expiresAt < now,
    company: describeCompany(profile),
    parties: listParties(sentBid),
    scopeHeading: describeScopeHeading(sentBid),
    rows: [...listSectionRows(sentBid), ...listExtraRows(sentBid)],
    taxLines: listTaxLines(sentBid),
    total: createAmountLine('Total', sentBid.totals.totalCents),
    deposit: describeDeposit(sentBid),
    notes: listNotes(sentBid),
    signatureLabels: {name: 'Accepted by', date: 'Date'},
  };
};
