/** Joins words as a sentence does: "stamped, colored and sealed". */
export const formatList = words =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

export const capitalizeText = text => text[0].toUpperCase() + text.slice(1);

/** Text copied from Contacts or a web page can hold zero-width characters and direction marks. */
export const removeInvisibleMarks = text => text.replace(/[\u200b-\u200f\u202a-\u202e]/g, '');
