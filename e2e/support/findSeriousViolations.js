import AxeBuilder from '@axe-core/playwright';

/** Resolves to one line for each serious or critical accessibility violation on the page. */
export const findSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
};
