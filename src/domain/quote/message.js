const MAX_FILE_NAME_LENGTH = 60;

/** "Quote #42 Muñoz & O'Neil" becomes "Quote-42-Munoz-ONeil", which is safe in a path and a URL. */
const formatFileName = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z\d]+/gi, '-')
    .slice(0, MAX_FILE_NAME_LENGTH)
    .replace(/-$/, '');

// A pasted name can hold a line break, which a mail header cannot.
const collapseWhitespace = text => text.replace(/\s+/g, ' ');

/** Returns what accompanies `quote`, the result of `buildQuote`. `fileName` has no extension. */
export const buildQuoteMessage = (quote, {customer, jobName}) => {
  const {title, company, total, validity} = quote;
  const jobSuffix = jobName && `: ${jobName}`;

  return {
    fileName: formatFileName(`${title} ${customer.name}`),
    subject: collapseWhitespace(`${title} from ${company.name}${jobSuffix}`),
    message: [
      `Hello ${customer.name}, your quote is attached.`,
      '',
      `${title}${jobSuffix}`,
      `${total.label}: ${total.amount}`,
      validity,
      '',
      company.name,
      ...company.contacts,
    ].join('\n'),
  };
};
