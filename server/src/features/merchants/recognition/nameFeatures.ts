import { isNumber, isSign, wordsOf } from './words';

/** A shorter name was not cut off by its bank. */
export const SHORTEST_CUT_NAME = 12;
const RUN_LENGTHS = [3, 5];
const POSSESSIVE = /\p{L}['’]s\b(.?)/iu;

const LANGUAGES = {
  en: 'gb ie us ca au nz za',
  de: 'de at ch',
  pt: 'br pt',
  es: 'es mx ar cl co',
  fr: 'fr be',
};
const LANGUAGE_OF = new Map(
  Object.entries(LANGUAGES).flatMap(([language, countries]) =>
    countries.split(' ').map((country) => [country, language]),
  ),
);

/** Any other country is taken to have a language of its own. */
export const languageOf = (country = ''): string => LANGUAGE_OF.get(country) ?? country;

/**
 * What the model sees of a name. "Blue Mug" in Britain is `en:` for its language, `^_blue`, `blue_mug` and `mug_$`
 * for its pairs of words, `<mug>` and `en:mug` for a word, and `<mu`, `mug` and `ug>` for its runs of letters.
 * The last word of a long name is also `en:mug+`, since it may be the start of a longer one.
 */
export function featuresOf(name: string, language: string): string[] {
  const words = wordsOf(name).filter((word) => !isNumber(word) && !isSign(word));
  const features = [`${language}:`];
  words.forEach((word, at) => {
    const marked = `<${word}>`;
    features.push(`${words[at - 1] ?? '^'}_${word}`, marked, `${language}:${word}`);
    for (const length of RUN_LENGTHS)
      for (let start = 0; length < marked.length && start + length <= marked.length; start++)
        features.push(marked.slice(start, start + length));
  });
  features.push(`${words.at(-1) ?? '^'}_$`);
  if (name.length >= SHORTEST_CUT_NAME) features.push(`${language}:${words.at(-1) ?? ''}+`);
  const possessive = POSSESSIVE.exec(name);
  if (possessive) features.push(`${language}:'s${possessive[1] ? '' : '_$'}`);
  return features;
}
