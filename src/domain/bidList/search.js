const NON_ASCII_PATTERN = /[^ -~]+/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['‘’ʼ`´]/g;
const TERM_SEPARATOR_PATTERN = /[\s,.-]+/;
const BID_NUMBER_PATTERN = /^#\d+$/;

// Unicode has no decomposition for a letter with a stroke.
const removeAccents = text =>
  text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replaceAll('ø', 'o')
    .replaceAll('ł', 'l')
    .replaceAll('đ', 'd');

// `normalize` is slow, so it runs only on the few characters that can need it.
const normalizeText = text =>
  text.toLowerCase().replace(APOSTROPHE_PATTERN, '').replace(NON_ASCII_PATTERN, removeAccents);

// Bids are immutable, so an edited bid is a new key. The first search fills the cache.
const searchTextByBid = new WeakMap();

const getSearchText = bid => {
  let searchText = searchTextByBid.get(bid);
  if (searchText === undefined) {
    const {customer, jobName, number} = bid;
    searchText = normalizeText(`#${number} ${customer.name} ${jobName} ${customer.siteAddress}`);
    searchTextByBid.set(bid, searchText);
  }
  return searchText;
};

const filterByTerm = (bids, term) => {
  if (BID_NUMBER_PATTERN.test(term)) {
    const wholeNumberPattern = new RegExp(`${term}(?!\\d)`);
    return bids.filter(bid => wholeNumberPattern.test(getSearchText(bid)));
  }
  return bids.filter(bid => getSearchText(bid).includes(term));
};

/** Keeps the bids that contain every word of `query`, in any order. "#42" does not match #420. */
export const searchBids = (bids, query) =>
  normalizeText(query).split(TERM_SEPARATOR_PATTERN).filter(Boolean).reduce(filterByTerm, bids);

/** `filter` is a status, or 'all'. */
export const filterByStatus = (bids, filter) =>
  filter === 'all' ? bids : bids.filter(bid => bid.status === filter);
