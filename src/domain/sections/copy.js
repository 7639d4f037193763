import {MAX_NAME_LENGTH} from '../schemas/values';

/** Appends "copy" to the name, unless the section is unnamed or the name would be too long. */
export const copySection = (section, id) => {
  const copyName = `${section.name} copy`;
  const isRenamed = section.name !== '' && copyName.length <= MAX_NAME_LENGTH;
  return {...section, id, name: isRenamed ? copyName : section.name};
};
