import {Columns, GroupHeading} from '~components/Common';
import {MoneyField, NumberField} from '~components/Form';

const UnitPriceFields = ({form}) => (
  <>
    <GroupHeading title="Concrete" />
    <Columns>
      <MoneyField form={form} name="concretePerYdCents" label="Ready-mix" unit="/ yd³" />
      <MoneyField form={form} name="fiberPerYdCents" label="Fiber" unit="/ yd³" />
    </Columns>
    <Columns>
      <MoneyField form={form} name="shortLoadFeeCents" label="Short-load fee" />
      <NumberField form={form} name="shortLoadThresholdYd" label="Short load under" unit="yd³" />
    </Columns>

    <GroupHeading title="Labor" />
    <MoneyField
      form={form}
      name="laborPerHourCents"
      label="Crew cost"
      unit="/ crew hour"
      hint="One hour of your whole crew, wages and burden included."
    />

    <GroupHeading title="Rebar" caption="A stick is 20 ft. A sheet is 5 × 10 ft." />
    <Columns>
      <MoneyField form={form} name="rebarPerStickCents.#3" label="#3 bar" unit="/ stick" />
      <MoneyField form={form} name="rebarPerStickCents.#4" label="#4 bar" unit="/ stick" />
    </Columns>
    <Columns>
      <MoneyField form={form} name="rebarPerStickCents.#5" label="#5 bar" unit="/ stick" />
      <MoneyField form={form} name="meshPerSheetCents" label="Wire mesh" unit="/ sheet" />
    </Columns>

    <GroupHeading title="Forms" />
    <Columns>
      <MoneyField form={form} name="formsPerFtCents" label="Edge forms" unit="/ ft" />
      <MoneyField form={form} name="faceFormsPerSqftCents" label="Face forms" unit="/ ft²" />
    </Columns>

    <GroupHeading
      title="Tear-out and site prep"
      caption="Material and dump fees. Labor is separate."
    />
    <Columns>
      <MoneyField form={form} name="tearOutPerSqftCents" label="Tear-out, 4 in" unit="/ ft²" />
      <MoneyField form={form} name="soilHaulPerYdCents" label="Soil haul" unit="/ yd³" />
    </Columns>
    <Columns>
      <MoneyField form={form} name="basePerTonCents" label="Base stone" unit="/ ton" />
      <NumberField form={form} name="baseTonsPerYd" label="Stone weight" unit="tons / yd³" />
    </Columns>

    <GroupHeading title="Add-ons" caption="Materials and labor together." />
    <Columns>
      <MoneyField form={form} name="addOnPerSqftCents.stamped" label="Stamped" unit="/ ft²" />
      <MoneyField form={form} name="addOnPerSqftCents.colored" label="Colored" unit="/ ft²" />
    </Columns>
    <Columns>
      <MoneyField form={form} name="addOnPerSqftCents.broom" label="Broom" unit="/ ft²" />
      <MoneyField form={form} name="addOnPerSqftCents.sealer" label="Sealer" unit="/ ft²" />
    </Columns>

    <GroupHeading title="Small jobs" />
    <MoneyField
      form={form}
      name="minimumJobCents"
      label="Minimum job charge"
      hint="The least a customer pays, before tax. Leave it at 0 for none."
    />
  </>
);

export default UnitPriceFields;
