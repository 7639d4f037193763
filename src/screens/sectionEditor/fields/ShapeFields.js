import {Columns} from '~components/Common';
import {LengthField, NumberField} from '~components/Form';
import CutoutFields from './CutoutFields';

/** The dimensions of a slab. `shapeVariant` is a result of getShapeVariant. */
const ShapeFields = ({form, shapeVariant}) => {
  switch (shapeVariant) {
    case 'rect':
      return (
        <Columns>
          <LengthField form={form} name="flatwork.lengthFt" label="Length" />
          <LengthField form={form} name="flatwork.widthFt" label="Width" />
        </Columns>
      );
    case 'circle':
      return <LengthField form={form} name="flatwork.diameterFt" label="Diameter" />;
    case 'centerline':
      return (
        <Columns>
          <LengthField form={form} name="flatwork.lengthFt" label="Centerline" />
          <LengthField form={form} name="flatwork.widthFt" label="Width" />
        </Columns>
      );
    case 'radii':
      return (
        <>
          <Columns>
            <LengthField form={form} name="flatwork.innerRadiusFt" label="Inner radius" />
            <LengthField form={form} name="flatwork.outerRadiusFt" label="Outer radius" />
          </Columns>
          <NumberField
            form={form}
            name="flatwork.sweepDeg"
            label="Sweep"
            unit="degrees"
            placeholder="A quarter turn is 90"
          />
        </>
      );
    case 'tapered':
      return (
        <>
          <LengthField form={form} name="flatwork.lengthFt" label="Length" />
          <Columns>
            <LengthField form={form} name="flatwork.widthFt" label="Start width" />
            <LengthField form={form} name="flatwork.endWidthFt" label="End width" />
          </Columns>
        </>
      );
    case 'l_shape':
      return <CutoutFields form={form} cutoutName="Cutout" />;
    case 'rect_with_cutout':
      return <CutoutFields form={form} cutoutName="Pool" />;
    default:
      throw new Error(`No fields for shapeVariant "${shapeVariant}"`);
  }
};

export default ShapeFields;
