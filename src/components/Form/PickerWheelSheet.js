import {useState} from 'react';
import {Button} from '~components/Common';
import SheetHeading from '~components/Sheets/SheetHeading';
import OptionPicker from './OptionPicker';

const PickerWheelSheet = ({title, options, initialValue, onChange, onClose}) => {
  const [value, setValue] = useState(initialValue);

  const selectValue = selectedValue => {
    setValue(selectedValue);
    onChange(selectedValue);
  };

  return (
    <>
      <SheetHeading title={title} />
      <OptionPicker label={title} options={options} value={value} onChange={selectValue} />
      <Button label="Done" onPress={onClose} />
    </>
  );
};

export default PickerWheelSheet;
