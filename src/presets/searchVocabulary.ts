/** Other words for a tag or a derived term. A phrase of two words is written as one. */
const WORDS_BY_TERM = {
  phone: 'iphone android mobile lockscreen homescreen',
  story: 'reel tiktok',
  tablet: 'ipad tabletwallpaper ipadwallpaper',
  desktop:
    'laptop computer monitor mac pc tv zoom youtube screensaver desktopwallpaper laptopwallpaper macwallpaper',
  slide: 'presentation deck keynote powerpoint ppt',
  hero: 'web website site header banner landing landingpage herosection',
  social: 'instagram post',
  cover: 'album playlist podcast avatar icon',
  portrait: 'vertical tall',
  wide: 'horizontal widescreen',
  calm: 'quiet subtle gentle peaceful relaxing serene zen professional',
  minimal: 'simple clean plain',
  vivid: 'bright bold vibrant colourful colorful saturated',
  dark: 'moody darkmode darktheme oled amoled',
  light: 'pale airy lightmode lighttheme',
  cool: 'cold',
  monochrome: 'greyscale grayscale monochromatic blackwhite bw',
  earth: 'nature natural organic',
  liquid: 'fluid',
  silk: 'satin fabric cloth',
  glow: 'luminous',
  orb: 'sphere ball circle',
  grain: 'noise noisy texture textured',
  fluted: 'reeded ribbed',
  blur: 'blurry blurred',
  animated: 'animation motion moving video loop live',
  still: 'static',
};

const SYNONYMS = new Map(
  Object.entries(WORDS_BY_TERM).flatMap(([term, words]) =>
    words.split(' ').map(word => [word, term] as const),
  ),
);

export function getSingular(word: string): string {
  return word.replace(/s$/, '');
}

/** Returns the term that `word` is a synonym of, or `word` itself. */
export function resolveSynonym(word: string): string {
  return SYNONYMS.get(word) ?? SYNONYMS.get(getSingular(word)) ?? word;
}

/** Returns the terms of the synonyms that start with `prefix`. */
export function findTermsByPrefix(prefix: string): string[] {
  return [...SYNONYMS]
    .filter(([word]) => word.startsWith(prefix))
    .map(([, term]) => term);
}

const FUNCTION_WORDS = 'a an and for in my of on the to with';
/** These describe every preset. */
const GENERIC_WORDS =
  'abstract backdrop background color colour design gradient image mesh preset';
const STOP_WORDS = `${FUNCTION_WORDS} ${GENERIC_WORDS}`.split(' ');

export function isStopWord(word: string): boolean {
  return STOP_WORDS.includes(getSingular(word));
}

export function isStopWordPrefix(prefix: string): boolean {
  return STOP_WORDS.some(word => word.startsWith(prefix));
}
