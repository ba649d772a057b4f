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
  '(?:may|might|can) (?:also )?(?:conta|be present|include)',
  '(?:contains? |contient (?:des )?|contiene |enthalt )?(?:traces?|tracce|trazas?|spuren|sporen)\\b',
  'peu(?:t|vent) (?:aussi |egalement |eventuellement )?cont',
  'presence (?:possible|eventuelle|fortuite)',
  '(?:puo|possono|potrebbe|puede|pueden|pode).? (?:anche )?conte',
  'kann?\\b',
  '(?:made|manufactured|produced|processed|packed|packaged|prepared|crafted) (?:in|on|with|using) [^,.;]{0,30}(?:facility|factory|plant|equipment|line|kitchen|environment)',
  'shared (?:equipment|facility|line)',
  '(?:fabrique|elabore|produit|prepare|conditionne)e?s? dans',
  '(?:prodotto|confezionato) in (?:uno )?(?:stabilimento|laboratorio)',
  '(?:elaborado|fabricado|procesado) en (?:una? )?(?:equipo|linea|planta|instalaci)',
  'hergestellt in einem',
  'not suitable for',
]);

/** Starts a statement of what the bar contains. "Contains 2% or less of" continues a list. */
export const CONTAINS_PATTERN = createPattern([
  '(?:contains?|contient|contiene|enthalt)\\b(?!:? ?(?:\\d|less|moins|one or))',
  'allerg[a-z]* ?(?::|advice|information)',
  'for allergens',
]);

/** Starts a claim of absence that covers a whole list: "free from milk, soy and nuts". */
export const ABSENCE_PATTERN = createPattern([
  'free (?:from|of)\\b',
  '(?:does not|do not) contain',
  'contains no\\b',
  'ne contient (?:pas|ni)',
  'non contiene',
  'no contiene',
  'frei von',
  'enthalt kein',
]);

export const HEADING_PATTERN =
  /(?<!milk |dairy |wheat |soy |nut )\b(?:ingredient(?:s|i|es|e)?|zutaten|composition) ?[:;]/;

/** Starts a footnote or other wrapper text that follows the ingredient list. */
export const FOOTNOTE_PATTERN = createPattern([
  "(?:ingredients? |produits? )?(?:agricoles? )?[il]ssue?s?(?:\\(e?s?\\))? d[eu']",
  'ingredients? (?:biologiques?|d.origine|from|conformes?)',
  '(?:ingredienti |proveniente |provenienti )?da agricoltura',
  '(?:procedentes? )?de (?:agricultura|cultivo) ecolog',
  'aus (?:kontrolliert|biologisch|okologisch|fairem)',
  'from organic (?:farming|agriculture)',
  'bilan massique|mass balance|rainforest alliance cert|certifie rainforest',
  'www\\.|https?:',
  '(?:a )?conserver |conservare |conservar |store (?:in|at)|keep (?:in|cool)|trocken',
  'a consommer|best before|da consumarsi|mindestens haltbar',
  'valeurs? nutri|nutrition|valori nutri|nahrwert|informacion nutri',
]);

/** A declaration of content, such as "Cocoa solids: 70% minimum", which is not an ingredient. */
export const DECLARATION_PATTERN = createPattern([
  '(?:min|mini|minimum|minimo|mindestens|mind)\\b',
  '(?:cocoa|cacao|milk) (?:solids|content):? ?\\d',
  'teneur|kakaoanteil|kakaogehalt',
]);
