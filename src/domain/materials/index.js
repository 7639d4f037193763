import {calculateBidQuantities} from '../estimate/quantities';
import {listConcreteLines} from './concrete';
import {listFormLines} from './forms';
import {listRebarLines} from './rebar';
import {listBaseLines, listHaulLines} from './siteWork';
import {listSupplyLines} from './supplies';

/** Returns the groups that have lines: {key, title, lines: [{name, detail, quantity}]}, all text. */
export const buildMaterialList = (bid, {rates, mixPsi}) => {
  const quantities = calculateBidQuantities(bid.sections, rates);
  return [
    {key: 'concrete', title: 'Concrete', lines: listConcreteLines(quantities, mixPsi)},
    {key: 'rebar', title: 'Rebar', lines: listRebarLines(quantities)},
    {key: 'forms', title: 'Forms', lines: listFormLines(quantities, bid.sections)},
    {key: 'base', title: 'Base', lines: listBaseLines(quantities)},
    {key: 'supplies', title: 'Add-on supplies', lines: listSupplyLines(quantities)},
    {key: 'haulAway', title: 'Haul away', lines: listHaulLines(quantities)},
  ]
    .map(group => ({...group, lines: group.lines.filter(line => line !== null)}))
    .filter(group => group.lines.length > 0);
};

const formatLine = ({name, detail, quantity}) =>
  detail ? `- ${name}: ${quantity} (${detail})` : `- ${name}: ${quantity}`;

const formatGroup = ({title, lines}) => [title, ...lines.map(formatLine)].join('\n');

/** The text goes to a supplier, so it holds no prices and no contact details of the customer. */
export const formatMaterialListText = (bid, groups) => {
  const headerLines = [
    `Material list for bid #${bid.number}`,
    bid.jobName,
    bid.customer.siteAddress,
  ];
  return [headerLines.filter(Boolean).join('\n'), ...groups.map(formatGroup)].join('\n\n');
};
