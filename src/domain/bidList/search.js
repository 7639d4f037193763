// Any character outside printable ASCII, and the straight apostrophe.
const SPECIAL_CHARACTER_PATTERN = /[^ -&(-~]/g;
// Combining accents, and every form of the apostrophe.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'‘’ʼ´]/g;
const TERM_SEPARATOR_PATTERN = /[\s,.-]+/;
const BID_NUMBER_PATTERN = /^#\d+$/;

// A cache, because `normalize` is slow. It starts with letters that Unicode does not decompose.
const normalizedCharacters = {ø: 'o', ł: 'l', đ: 'd'};

const normalizeCharacter = character => {
  normalizedCharacters[character] ??= character
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '');
  return normalizedCharacters[character];
};

const normalizeText = text =>
  text.toLowerCase().replace(SPECIAL_CHARACTER_PATTERN, normalizeCharacter);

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
