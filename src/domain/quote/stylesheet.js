import {POPPINS_BY_WEIGHT} from './fonts';

export const PAGE_MARGIN_IN = 0.6;

// With `swap`, a page that prints before the font is decoded has fallback text instead of none.
const FONT_FACES = Object.entries(POPPINS_BY_WEIGHT)
  .map(
    ([weight, base64]) => `
      @font-face {
        font-display: swap;
        font-family: Poppins;
        font-weight: ${weight};
        src: url(data:font/woff2;base64,${base64}) format('woff2');
      }`,
  )
  .join('');

// The @page margin must equal the padding that the PDF adapter passes to iOS, which ignores @page.
export const buildStylesheet = colors => `
  ${FONT_FACES}

  @page {size: letter; margin: ${PAGE_MARGIN_IN}in}
  @page {
    @bottom-right {
      color: ${colors.textSecondary};
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 10px Poppins, sans-serif;
    }
  }
  @page :first {@bottom-right {content: none}}

  * {box-sizing: border-box; margin: 0}
  body {
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
    color: ${colors.text};
    font: 13px/20px Poppins, -apple-system, Roboto, Helvetica, Arial, sans-serif;
    overflow-wrap: break-word;
    print-color-adjust: exact;
  }
  h1 {font-size: 22px; font-weight: 700; line-height: 28px; margin-bottom: 2px}
  h2 {
    break-after: avoid;
    color: ${colors.textSecondary};
    font-size: 11px;
    font-weight: 600;
    letter-spacing: 0.07em;
    text-transform: uppercase;
  }
  h3 {font-size: 15px; font-weight: 600}
  p {white-space: pre-wrap}
  .secondary, header p {color: ${colors.textSecondary}}
  .amount {font-weight: 600; white-space: nowrap}

  /* Puts the signature line of a short quote near the foot of its page. */
  main {min-height: 8.1in}

  header {border-bottom: 3px solid ${colors.primary}; display: flex; gap: 18px; padding-bottom: 22px}
  .logo {align-self: flex-start; flex: none; max-height: 72px; max-width: 160px}
  .company, .party, .scope {flex: 1; min-width: 0}
  .reference {text-align: right}

  /* Each contact follows a separator, which is clipped at the start of a line. */
  .company {overflow: hidden}
  .contacts {display: flex; flex-wrap: wrap; margin-left: -12px}
  .contacts p {min-width: 0; padding-left: 12px}
  .contacts p::before {content: '·'; display: inline-block; margin-left: -7px; width: 7px}

  .overview {align-items: flex-start; display: flex; gap: 24px; padding: 22px 0}
  .party h3 {font-size: 17px; line-height: 24px}
  .total-panel {background: ${colors.background}; border-radius: 10px; padding: 10px 20px; text-align: right}
  .total-panel strong {font-size: 22px; line-height: 30px}

  .scope-heading {border-bottom: 1px solid ${colors.primary}; padding-bottom: 6px}
  .scope-heading, .amount-line {display: flex; gap: 12px; justify-content: space-between}
  .row {border-bottom: 1px solid ${colors.border}; display: flex; gap: 20px; padding: 14px 0}
  .row, .totals, footer {break-inside: avoid}
  .price {font-size: 14px; min-width: 96px; text-align: right}
  svg {display: block}
  .slab {fill: ${colors.slab}; fill-rule: evenodd}
  .joints {fill: none; stroke: ${colors.joint}}
  .outline {fill: none; stroke: ${colors.text}; stroke-linejoin: round; stroke-width: 1.5}

  .totals {float: right; margin-left: 40px; min-width: 270px; padding: 16px 0 12px}
  .amount-line {padding: 5px 0}
  .total {font-size: 17px; font-weight: 600}
  .amount-line + .total {border-top: 2px solid ${colors.primary}; margin-top: 10px; padding-top: 6px}
  .note {padding-top: 20px}
  .full-width {clear: both}
  .note p {color: ${colors.textSecondary}; font-size: 12px; line-height: 18px}

  footer {break-before: avoid; clear: both; display: flex; gap: 32px; padding-top: 56px}
  footer p {border-top: 1px solid ${colors.primary}; color: ${colors.textSecondary}; padding-top: 4px}
  .signature {flex: 1}
  .signature-date {width: 200px}

  /* A PDF's reading order is its painting order, in which a plain float precedes the header. */
  .totals, footer {position: relative}
`;
