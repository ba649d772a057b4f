import { normalizeText } from '../normalizeText.js';

/** Returns `text` in lower case without accents, with every character at its original index. */
export function foldText(text) {
  return text
    .replace(/[\u0080-\uffff]/g, (character) => normalizeText(character)[0] ?? ' ')
    .toLowerCase();
}

function createPattern(alternatives) {
  return new RegExp(`\\b(?:${alternatives.join('|')})`);
}

// Every pattern below applies to the output of `foldText`.

/** Starts a statement about possible traces. */
export const TRACE_PATTERN = createPattern([
  '(?:may|might|can) (?:also )?(?:cont|be present|include)(?![a-z]* (?:[a-z]+ ){0,3}(?:shells?|pits?|stones?)\\b[^.]*,)',
  '(?:contains? |contient (?:des )?|contiene |enthalt )?(?:traces?|tracce|trazas?|spuren|sporen)\\b(?! mineral| element)',
  'peu(?:t|vent) (?:aussi |egalement |eventuellement )?cont',
  'presence (?:possible|eventuelle|fortuite)',
  '(?:puo|possono|potrebbe|puede|pueden|pode).? (?:anche )?conte',
  'kann?\\b',
  'moze zawierac|muze obsahovat',
  '(?:made|manufactured|produced|processed|packed|packaged|prepared|crafted) (?:in|on|with|using) [^,.;]{0,30}(?:facility|factory|plant|equipment|line|kitchen|environment)',
  'shared (?:equipment|facility|line)',
  '(?:fabrique|elabore|produit|prepare|conditionne)e?s? dans (?:une?|des|nos|notre) ',
  '(?:prodotto|confezionato) in (?:uno )?(?:stabilimento|laboratorio)',
  '(?:elaborado|fabricado|procesado) en (?:una? )?(?:equipo|linea|planta|instalaci)',
  'hergestellt in einem',
  'not suitable for',
]);

/** Starts a statement of what the bar contains. "Contains 2% or less of" continues a list. */
export const CONTAINS_PATTERN = createPattern([
  '(?:contains?|contient|contiene|enthalt)\\b(?!:? ?(?:\\d|less|moins|one or|cocoa solids))',
  '(?<!following )allerg[a-z]* ?(?::|advice|information)',
  'for allergens',
]);

const FREE_WORD = '(?:dairy|milk|lactose|soya?|nut|peanut|gluten|wheat|egg)-?';

/** Starts a claim that covers a whole list: "free from milk and soy", "dairy and soy free". */
export const ABSENCE_PATTERN = createPattern([
  'free (?:from|of)\\b',
  '(?:does not|do not) contain',
  'contains no\\b',
  'ne contient (?:pas|ni)',
  'non contiene',
  'no contiene',
  `(?<=^|\\. )${FREE_WORD}(?=(?:, ${FREE_WORD})*,? (?:and|&) ${FREE_WORD} ?free)`,
  'frei von',
  'enthalt kein',
]);

/** "Milk ingredients" is itself an ingredient. At the start of a text the colon is optional. */
export const HEADING_PATTERN =
  /(?<!milk |dairy )\b(?:i?ngredient(?:s|i|es|e)?|zutaten|composition)(?: biologiques)? ?[:;]|^(?:ingredient(?:s|i|es)|zutaten)\b/;

/** Starts a footnote or other wrapper text that follows the ingredient list. */
export const FOOTNOTE_PATTERN = createPattern([
  "(?:\\d+ ?% des )?(?:ingredients? |produits? )?(?:agricoles? )?[il]ssue?s?(?:\\(e?s?\\))? d[eu']",
  '(?:\\d+ ?% des )?ingredients? (?:biologiques?|d.origine|from|conformes?)',
  '(?:ingredienti |proveniente |provenienti )?da agricoltura',
  '(?:procedentes? )?de (?:agricultura|cultivo) ecolog',
  'aus (?:kontrolliert|biologisch|okologisch|fairem)',
  'from organic (?:farming|agriculture)',
  'fair ?trade certified(?! [a-z]* ?(?:coco|caca|sugar|choco|vanil))',
  'bilan massique|mass balance|rainforest alliance cert|certifie rainforest',
  'elabore a partir de',
  'www\\.|https?:',
  '(?:a )?conserver |conservare |conservar |store (?:in|at)|keep (?:in|cool)|trocken',
  'a consommer|best before|da consumarsi|mindestens haltbar',
  'valeurs? nutri|nutrition|valori nutri|nahrwert|informacion nutri',
]);

/** A declaration of content, such as "Cocoa solids: 70% minimum", which is not an ingredient. */
export const DECLARATION_PATTERN = createPattern([
  '(?<!de |di |du |en |of )(?:cacao|cocoa|kakao) ?(?:: ?\\d|:? ?(?:[\\d.,]+ ?% ?)?min)',
  '(?:cocoa|cacao|milk) (?:solids|content)(?: in [a-z ]{1,25})?:? ?(?:\\d|min)',
  '(?:[\\d.,]+ ?% )?minimum (?:de )?(?:[\\d.,]+ ?% )?(?:d[eu] cacao|dans le chocolat)',
  'teneur (?:minim[a-z]* )?(?:en|de) cacao|cacao ?: au moins',
  'kakaoanteil|kakaogehalt|solidos de cacao',
]);
