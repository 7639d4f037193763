import * as v from 'valibot';
import {bidSchema, customerSchema} from '~domain/schemas/bid';
import {createTextInputSchema} from '~domain/schemas/inputs';

const {name, phone, email, siteAddress} = customerSchema.entries;
const {jobName, customerNote, notes} = bidSchema.entries;

export const bidFormSchema = v.object({
  customer: v.object({
    name: createTextInputSchema(name),
    phone: createTextInputSchema(phone),
    email: createTextInputSchema(email),
    siteAddress: createTextInputSchema(siteAddress),
  }),
  jobName: createTextInputSchema(jobName),
  customerNote: createTextInputSchema(customerNote),
  notes: createTextInputSchema(notes),
});

export const getBidInputs = bid => ({
  customer: {name: '', phone: '', email: '', siteAddress: '', ...bid?.customer},
  jobName: bid?.jobName ?? '',
  customerNote: bid?.customerNote ?? '',
  notes: bid?.notes ?? '',
});
