import {GroupHeading} from '~components/Common';
import {EMAIL_INPUT_PROPS, NOTE_INPUT_PROPS, TextField} from '~components/Form';

const BidFields = ({form, isNewBid}) => (
  <>
    <TextField
      form={form}
      name="customer.name"
      label="Customer name"
      isRequired
      autoFocus={isNewBid}
      autoCapitalize="words"
      autoComplete="name"
    />
    <TextField
      form={form}
      name="customer.phone"
      label="Phone"
      keyboardType="phone-pad"
      autoComplete="tel"
    />
    <TextField
      form={form}
      name="customer.email"
      label="Email"
      autoComplete="email"
      {...EMAIL_INPUT_PROPS}
    />

    <GroupHeading title="Job" />
    <TextField
      form={form}
      name="jobName"
      label="Job name"
      placeholder="Driveway, back patio…"
      autoComplete="off"
      autoCorrect
    />
    <TextField
      form={form}
      name="customer.siteAddress"
      label="Site address"
      autoCapitalize="words"
      autoComplete="street-address"
    />

    <GroupHeading title="On the quote" />
    <TextField
      form={form}
      name="customerNote"
      label="Note to customer"
      placeholder="Start date, access, curing time…"
      hint="The customer reads this on the quote."
      {...NOTE_INPUT_PROPS}
    />

    <GroupHeading title="Only for you" />
    <TextField
      form={form}
      name="notes"
      label="Private notes"
      placeholder="Gate code, soft ground, other bids…"
      hint="Never shown on the quote."
      {...NOTE_INPUT_PROPS}
    />
  </>
);

export default BidFields;
