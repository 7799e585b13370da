/**
 * The kinds of text that an entry is found by, and how good a match in each is. Those that are an entry's `own` say
 * what it is and not merely where or of what sort, and any part of them finds it.
 */
export const FIELDS = {
  name: { quality: 1, own: true },
  shortName: { quality: 1, own: true },
  route: { quality: 1, own: true },
  formerName: { quality: 0.9, own: true },
  keyword: { quality: 0.9, own: true },
  department: { quality: 0.8, own: true },
  access: { quality: 0.8, own: false },
  serves: { quality: 0.6, own: false },
  category: { quality: 0.55, own: false },
  building: { quality: 0.4, own: false },
  floor: { quality: 0.4, own: false },
};
