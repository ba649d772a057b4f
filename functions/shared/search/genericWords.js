const CONNECTIVES = `a al alla and au aux avec by con d de del della des di du e el en et for from
  in l la le les mit of the to und w with y`;
const PRODUCT_WORDS = `bar bars bean beans cacao choc choco chocolade chocolat chocolate chocolates
  chocolatier cioccolato co cocoa company kakao schokolade tablet tableta tablette tavoletta`;
const MARKETING_WORDS = `artisan artisanal award batch bittersweet certified craft crafted dark
  direct edition ethically extra fair fine finest free gluten gourmet hand handcrafted handmade
  limited made natural origin origine premium pure single small sourced trade winning`;
const PRODUCT_CLAIMS = ['bio', 'fairtrade', 'kosher', 'organic', 'vegan'];
const LABEL_WORDS = `cent content g gram grams min minimum net ounces oz per percent solids weight wt`;

/** Words that most wrappers print. They affect the order of results, but select none. */
const GENERIC_WORDS = new Set([
  ...[CONNECTIVES, PRODUCT_WORDS, MARKETING_WORDS, LABEL_WORDS].flatMap((words) =>
    words.split(/\s+/),
  ),
  ...PRODUCT_CLAIMS,
]);

const GENERIC_PREFIXES = new Set(
  [...GENERIC_WORDS].flatMap((word) => [...word].map((unused, index) => word.slice(0, index + 1))),
);

export function isGenericWord(word) {
  return GENERIC_WORDS.has(word);
}

/** True for a generic word or its beginning, which the user may still be typing. */
export function isGenericPrefix(word) {
  return GENERIC_PREFIXES.has(word);
}

/** True for a generic word that a shopper may ask for, such as "vegan". */
export function isProductClaim(word) {
  return PRODUCT_CLAIMS.includes(word);
}
