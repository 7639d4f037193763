import Ruler from 'lucide-react-native/icons/ruler';
import {ChipGroup, Columns, Notice, SegmentedControl} from '~components/Common';
import {NumberField} from '~components/Form';
import {formatArea} from '~domain/numbers';
import DrawingCard from '../drawing/DrawingCard';
import {getShapeVariant, isUnmeasured} from '../form/flatworkDimensions';
import FlatworkOptions from './FlatworkOptions';
import JointAdvice from './JointAdvice';
import ShapeFields from './ShapeFields';
import {SHAPE_OPTIONS} from './shapeOptions';

const CURVE_METHOD_OPTIONS = [
  {value: 'centerline', label: 'By centerline'},
  {value: 'radii', label: 'By radii'},
];

const describeAssumedArea = ({lengthFt, widthFt}) =>
  `Priced as a square of ${formatArea(lengthFt * widthFt)} until you enter the sides.`;

const FlatworkFields = ({form, nameFields}) => {
  const inputs = form.inputs.flatwork;
  const shapeVariant = getShapeVariant(inputs);

  return (
    <>
      <ChipGroup
        label="Shape"
        options={SHAPE_OPTIONS}
        value={inputs.shape}
        onChange={shape => form.setInput('flatwork.shape', shape)}
      />
      {inputs.shape === 'curved' && (
        <SegmentedControl
          label="Measure the curve"
          options={CURVE_METHOD_OPTIONS}
          value={inputs.curveMethod}
          onChange={method => form.setInput('flatwork.curveMethod', method)}
        />
      )}
      <ShapeFields key={shapeVariant} form={form} shapeVariant={shapeVariant} />
      {isUnmeasured(inputs) && (
        <Notice
          tone="info"
          icon={Ruler}
          title="Not measured yet"
          message={describeAssumedArea(inputs.assumedSides)}
        />
      )}
      <DrawingCard form={form} />
      <Columns>
        <NumberField form={form} name="flatwork.thicknessIn" label="Thickness" unit="in" />
        <NumberField form={form} name="flatwork.wastePct" label="Waste" unit="%" />
      </Columns>
      <JointAdvice form={form} />
      {nameFields}
      <FlatworkOptions form={form} />
    </>
  );
};

export default FlatworkFields;
