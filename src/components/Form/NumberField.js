import {DECIMAL_INPUT_PROPS} from './FieldInput';
import TextField from './TextField';

const NumberField = props => <TextField {...DECIMAL_INPUT_PROPS} {...props} />;

export default NumberField;
