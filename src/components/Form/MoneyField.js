import NumberField from './NumberField';

const MoneyField = props => <NumberField prefix="$" {...props} />;

export default MoneyField;
