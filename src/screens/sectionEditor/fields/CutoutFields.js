import {Columns} from '~components/Common';
import {LengthField} from '~components/Form';

const CutoutFields = ({form, cutoutName}) => (
  <>
    <Columns>
      <LengthField form={form} name="flatwork.lengthFt" label="Overall length" />
      <LengthField form={form} name="flatwork.widthFt" label="Overall width" />
    </Columns>
    <Columns>
      <LengthField form={form} name="flatwork.cutoutLengthFt" label={`${cutoutName} length`} />
      <LengthField form={form} name="flatwork.cutoutWidthFt" label={`${cutoutName} width`} />
    </Columns>
  </>
);

export default CutoutFields;
