import { oncePer } from "../content/oncePer.js";
import { addTo, newLexicon } from "./lexicon.js";
import * as vocabulary from "./vocabulary.js";

const listed = list => list?.split(",").map(phrase => phrase.trim()) ?? [];

function readServices(sections, keyOfPhrase) {
  const senses = new Map();
  const names = new Map();
  const byFirstName = new Map();

  function addSense(sense) {
    const phrase = keyOfPhrase(sense.text);
    addTo(senses, phrase, sense);
    if (sense.isName) addTo(names, phrase, sense);
  }

  for (const [section, services] of Object.entries(sections)) {
    for (const { partOf, madeOf, otherwise = madeOf ?? partOf, byReferral, ...lists } of services) {
      const isClinical = section === "care" || section === "test";
      const service = {
        section,
        isClinical,
        byReferral,
        partOf: listed(partOf),
        madeOf: listed(madeOf),
        otherwise: listed(otherwise),
      };
      const ownNames = listed(lists.names);
      ownNames.forEach(text => addSense({ service, text, isName: true }));
      listed(lists.words).forEach(text => addSense({ service, text, isName: false }));
      byFirstName.set(ownNames[0], service);
    }
  }

  function serviceNamed(name) {
    if (!byFirstName.has(name)) throw new Error(`No service in the vocabulary has "${name}" as its first name.`);
    return byFirstName.get(name);
  }
  byFirstName.forEach(service => {
    service.partOf = service.partOf.map(serviceNamed);
    service.otherwise = service.otherwise.map(serviceNamed);
  });
  return { senses, names, serviceNamed };
}

/** Each phrase is filed under every choice for its first word, as the choices for its other words. */
function readPhrases(list, lexicon) {
  const byFirstKey = new Map();
  for (const phrase of listed(list)) {
    const [first, ...others] = phrase.split(/\s+/).map(lexicon.learn);
    first.forEach(key => addTo(byFirstKey, key, others));
  }
  return byFirstKey;
}

const readVocabulary = oncePer(lists => {
  const lexicon = newLexicon();
  const keysIn = (...some) => new Set(some.flatMap(lexicon.learn));
  const silent = keysIn(lists.JOINING_WORDS, lists.PLACE_KINDS);
  const keyOfPhrase = text =>
    lexicon.learn(text).reduce((phrase, key) => (silent.has(key) ? phrase : phrase + key), "");
  const { AUDIENCES: audience, CARE: care, TESTS: test, AMENITIES: amenity, SUPPORT: support } = lists;
  keysIn(lists.OTHER_REAL_WORDS, lists.NUMBERS, ...Object.values(lists.SAME_WORDS));
  const { senses, names, serviceNamed } = readServices({ audience, care, test, amenity, support }, keyOfPhrase);

  return {
    lexicon,
    senses,
    names,
    emergencyService: serviceNamed("emergency department"),
    children: serviceNamed("children's"),
    carParkServices: listed(lists.CAR_PARK_SERVICES).map(serviceNamed),
    ailments: lists.AILMENTS.map(({ phrases, seenAt }) => ({
      phrases: readPhrases(phrases, lexicon),
      seenAt: listed(seenAt).map(serviceNamed),
    })),
    childPhrases: readPhrases(lists.CHILD_PHRASES, lexicon),
    unborn: keysIn(lists.UNBORN_WORDS),
    emergencies: Object.entries(lists.EMERGENCY_PHRASES).map(([kind, phrases]) => ({
      phrases: readPhrases(phrases, lexicon),
      lineOf: listed(lists.LINE_FOR[kind]).map(serviceNamed),
    })),
    emergenciesOrPlaces: readPhrases(lists.EMERGENCY_OR_PLACE, lexicon),
    notEmergencies: readPhrases(lists.NOT_EMERGENCIES, lexicon),
    silent,
    joining: keysIn(lists.JOINING_WORDS),
    general: keysIn(lists.JOINING_WORDS, lists.PLACE_KINDS, lists.GENERAL_WORDS),
    filler: keysIn(lists.JOINING_WORDS, lists.FILLER_WORDS, lists.NEAR_WORDS, lists.DATE_WORDS),
    near: keysIn(lists.NEAR_WORDS),
    broad: keysIn(lists.BROAD_WORDS),
    withSorts: keysIn(lists.WORDS_WITH_SORTS),
    numbered: keysIn(lists.NUMBERED),
    dates: keysIn(lists.DATE_WORDS),
    titles: keysIn(lists.TITLES),
    hospitalNames: keysIn(lists.HOSPITAL_NAME_WORDS),
    sites: keysIn(lists.SITE_WORDS),
    tens: keysIn(lists.TENS),
    calm: keysIn(lists.CALM_WORDS, lists.SERVICE_ENDINGS, lists.PLACE_KINDS, lists.NUMBERED),
    serviceEndings: keysIn(lists.SERVICE_ENDINGS),
  };
});

/**
 * The vocabulary made ready for look-up, at first use. `senses` gives what a phrase may mean, and `names` what it may
 * mean on a sign. A phrase is filed under its words' keys run together, less the `silent` ones, so that spacing never
 * matters.
 *
 * @example knowledge().senses.get("bloodtest") // [{ service, text: "blood test", isName: true }]
 */
export const knowledge = () => readVocabulary(vocabulary);

/** No phrase of the vocabulary has more words than this. */
export const LONGEST_PHRASE = 5;
