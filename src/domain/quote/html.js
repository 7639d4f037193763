import {buildSectionThumbnail} from '../drawing';
import {safeHtml} from './safeHtml';
import {buildStylesheet} from './stylesheet';

// The PDF renderer is a web view that would otherwise run scripts and load URLs.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

const DRAWING_SIZE = {width: 76, height: 64};

// In characters. A longer note starts below the totals instead of beside them.
const MAX_SIDE_NOTE_LENGTH = 400;

const renderParagraph = text => safeHtml`<p>${text}</p>`;

const renderHeader = ({company, title, date, validity}) => safeHtml`
  <header>
    ${company.logoUri && safeHtml`<img class="logo" src="${company.logoUri}" alt="">`}
    <div class="company">
      <h1>${company.name}</h1>
      <p>${company.address}</p>
      <div class="contacts">${company.contacts.map(renderParagraph)}</div>
    </div>
    <div class="reference">
      <h1>${title}</h1>
      ${[date, validity].map(renderParagraph)}
    </div>
  </header>`;

const renderParty = ({heading, name, detail}) => safeHtml`
  <div class="party">
    <h2>${heading}</h2>
    <h3>${name}</h3>
    <p>${detail}</p>
  </div>`;

const renderOverview = ({parties, total}) => safeHtml`
  <section class="overview">
    ${parties.map(renderParty)}
    <div class="total-panel">
      <h2>${total.label}</h2>
      <strong>${total.amount}</strong>
    </div>
  </section>`;

const renderDrawing = section => {
  const {width, height, paths} = buildSectionThumbnail(section, DRAWING_SIZE);
  return safeHtml`
    <svg width="${width}" height="${height}">
      <path class="slab" d="${paths.outline}"/>
      <path class="joints" d="${paths.joints}"/>
      <path class="outline" d="${paths.outline}"/>
    </svg>`;
};

const renderRow = ({section, title, dimensions, details, price}) => safeHtml`
  <div class="row">
    <div style="width: ${DRAWING_SIZE.width}px">${section && renderDrawing(section)}</div>
    <div class="scope">
      <h3>${title}</h3>
      <p>${dimensions}</p>
      <p class="secondary">${details}</p>
    </div>
    <div class="price ${section ? 'amount' : 'secondary'}">${price}</div>
  </div>`;

const renderAmountLine = ({label, amount}) => safeHtml`
  <div class="amount-line"><span>${label}</span> <span class="amount">${amount}</span></div>`;

const renderTotals = ({taxLines, total, deposit}) => safeHtml`
  <section class="totals">
    ${taxLines.map(renderAmountLine)}
    <div class="total">${renderAmountLine(total)}</div>
    <div class="secondary">${deposit && renderAmountLine(deposit)}</div>
  </section>`;

const renderNote = ({heading, text}) => safeHtml`
  <section class="note ${text.length > MAX_SIDE_NOTE_LENGTH ? 'full-width' : ''}">
    <h2>${heading}</h2>
    <p>${text}</p>
  </section>`;

const renderBody = quote => safeHtml`
  <main>
    ${renderHeader(quote)}
    ${renderOverview(quote)}
    <div class="scope-heading"><h2>${quote.scopeHeading}</h2> <h2>Price</h2></div>
    ${quote.rows.map(renderRow)}
    ${renderTotals(quote)}
    ${quote.notes.map(renderNote)}
  </main>
  <footer>
    <p class="signature">${quote.signatureLabels.name}</p>
    <p class="signature-date">${quote.signatureLabels.date}</p>
  </footer>`;

/** Lays out the result of `buildQuote` as a self-contained document, in the theme's `colors`. */
export const renderQuoteHtml = (quote, colors) => `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    ${safeHtml`<title>${quote.title}</title>`.html}
    <style>${buildStylesheet(colors)}</style>
  </head>
  <body>${renderBody(quote).html}</body>
</html>`;
