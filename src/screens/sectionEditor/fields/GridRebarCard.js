import {Columns} from '~components/Common';
import {NumberField} from '~components/Form';
import {formatInches} from '~domain/numbers';
import BarSizeField from './BarSizeField';
import RebarCard from './RebarCard';

const describeGrid = rebar =>
  rebar?.enabled ? `${rebar.barSize} at ${formatInches(rebar.spacingIn)}` : 'Bars each way';

const GridRebarCard = ({form, kind}) => (
  <RebarCard form={form} kind={kind} subtitle={describeGrid(form.output?.rebar)}>
    <Columns>
      <BarSizeField form={form} kind={kind} />
      <NumberField form={form} name={`${kind}.rebar.spacingIn`} label="Spacing" unit="in" />
    </Columns>
  </RebarCard>
);

export default GridRebarCard;
