// These patterns read the vowels of the Hafs text, which tell the preposition in كَمَثَلِ from the
// first letter of كِتَٰب. U+064E is fatha, U+0650 kasra, U+0651 shadda and U+06E1 sukun.

/** A stem opens with alef wasla, a hamza on a tatweel, a lam, or a letter that carries a vowel. */
const STEM_START = '(?=[ٱـل]|[ء-ي][\u064b-\u0651\u0653])';
/** وَ or فَ, after an optional interrogative أَ. */
const CONJUNCTION = new RegExp(`^(أ\u064e)?[وف]\u064e${STEM_START}`);
/** بِ, لِ, كَ or the emphatic لَ. */
const PREPOSITION = new RegExp(`^([بل]\u0651?\u0650|[كل]\u0651?\u064e)${STEM_START}`);
/** After a lam the article loses its alef. A lam with a vowel and no shadda is the stem's. */
const LAM_WITH_ARTICLE = /^ل\u0651?[\u064e\u0650]ل(?![\u064e-\u0650](?!\u0651))/;
const ARTICLE = /^ٱل/;
/** The name of Allah and the relative pronouns, which do not exist without the article. */
const INSEPARABLE_ARTICLE = /^ال(له|لهم|ذي|ل?ذين|ل?ذان|تي|لاتي|لايي)$/;

const MIN_STEM_LENGTH = 2;

/**
 * Returns `token` after removing each attached particle in turn: وبالصبر gives بالصبر, الصبر and
 * صبر. `token` is the normalized `hafsWord`, in either spelling.
 */
export function stripParticles(token: string, hafsWord: string): string[] {
  const forms: string[] = [];
  let stem = token;
  let hafsStem = hafsWord.replace(/^۞\s*/, '');

  const conjunction = CONJUNCTION.exec(hafsStem);
  if (conjunction) {
    stem = stem.slice(conjunction[1] ? 2 : 1);
    hafsStem = hafsStem.slice(conjunction[0].length);
    forms.push(stem);
  }

  const hasElidedArticle = LAM_WITH_ARTICLE.test(hafsStem);
  const preposition = PREPOSITION.exec(hafsStem);
  if (preposition) {
    stem = hasElidedArticle ? restoreArticle(stem) : stem.slice(1);
    hafsStem = hafsStem.slice(preposition[0].length);
    forms.push(stem);
  }

  if ((hasElidedArticle || ARTICLE.test(hafsStem)) && !INSEPARABLE_ARTICLE.test(stem)) {
    forms.push(stem.slice(2));
  }
  return forms.filter((form) => form.length >= MIN_STEM_LENGTH);
}

function restoreArticle(stemWithLam: string): string {
  return stemWithLam === 'لله' ? 'الله' : `ا${stemWithLam.slice(1)}`;
}
