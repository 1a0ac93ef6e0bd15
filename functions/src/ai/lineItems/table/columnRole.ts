import { toLetters } from '../../ocr/words';

export type ColumnRole =
  | 'name'
  | 'sku'
  /** "Item" or "Product": the name, or the SKU if another column holds the name. */
  | 'item'
  | 'delivered'
  | 'quantity'
  /** "Weight", "Units" or "Cases": the quantity if no other column holds it. */
  | 'measure'
  | 'ordered'
  | 'unitCost'
  | 'lineTotal'
  | 'discount'
  | 'barcode'
  | 'ignored';

/** In order of precedence, so that "Unit price" is not a unit and "Item code" is not an item. */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  [
    'ignored',
    /back ?ord|^b o$|follow|outstanding|balance|short|remaining|return|\b(rrp|rsp|srp|msrp|retail)\b/,
  ],
  [
    'ignored',
    /^(vat|tax|gst|mwst|tva|iva|btw|order (no|number))\b|\b(batch|lot|expiry|bbe|date|origin|location|bin|hsn?)\b/,
  ],
  ['discount', /^(disc|discount|dsc|rabatt|remise|dto|korting)\b/],
  [
    'name',
    /descr|\bdesc\b|\bname\b|details|particulars|bezeichnung|beschreibung|designation|omschrijving|concepto|libelle/,
  ],
  ['barcode', /bar ?code|\b(ean|upc|gtin|isbn)\b/],
  [
    'sku',
    /code\b|\b(sku|ref|reference|plu|codigo|codice|mpn|model)\b|^(item|product|prod|part|stock|cat|catalogue|art|article|artikel) ?(no|nr|num|number|nummer|id)\b|^(part|cat)$/,
  ],
  [
    'ordered',
    /^(?:qty |quantity |units |cases )?(ordered|order|ord|ordd|ord d|required|req|requested|bestellt|besteld)\b/,
  ],
  [
    'delivered',
    /\b(delivered|deliv|del|delv|dlvd|delvd|shipped|ship|supplied|sent|d[ei]spatched|desp|received|recd|rcvd|picked|packed|issued|invoiced|geliefert|geleverd|livree?)\b/,
  ],
  [
    'ignored',
    /\b(size|uom|u m)\b|^(qty|quantity|units?) (per )?(case|pack|box)$|^(case|pack) (qty|quantity)$/,
  ],
  [
    'quantity',
    /\b([qo]ty|qnty|qnt|quantity|quant|quan|menge|anzahl|anz|qte|quantite|cantidad|cant|unid|uds|aantal|qta|count)\b/,
  ],
  [
    'lineTotal',
    /total|totaal|\b(ext|extended|extension|gesamt|gesamtpreis|summe|line (price|cost))\b/,
  ],
  [
    'unitCost',
    /price|cost|preis|\b(rate|each|ea|per|prix|precio|prijs|prezzo|p u|u p|trade|unit (net|value))\b/,
  ],
  ['measure', /\b(weight|wt|kgs?|units|cases|pcs|pieces|packs|boxes|cartons|ctns)\b/],
  [
    'lineTotal',
    /\b(amount|amt|value|nett?|netto|gross|sum|betrag|montant|importe|importo|bedrag)\b/,
  ],
  [
    'item',
    /\b([il]tems?|products?|goods|articles?|artikel|articulo|produit|producto|produce|title)\b/,
  ],
  [
    'ignored',
    /^(unit|pack|case|line|ln|no|pos|sl|sr|s n|notes?|comments?|remarks?|check|checked|brand|colou?r|einheit)\b/,
  ],
];

/** Pairs of words that each could head a column, but head one column when they are adjacent. */
const COMPOUND_HEADINGS = [
  /^(item|product|article|artikel|part|cat|order|goods|sku|ref|vat|tax|batch|lot|line) (code|no|number|ref|name|description|details)$/,
  /^(unit|item|nett?|line|total|gross|vat|tax|ext|extended|trade|case|pack|cost|retail|disc|discount) (price|cost|amount|amt|value|rate|size)$/,
  /^(line|nett?|gross|vat|tax|item) total$|^(line|total|unit) (net|gross)$|^(net|gross|total|unit) weight$/,
  /^(qty|quantity|units|cases|weight) (ordered|ord|delivered|del|shipped|supplied|sent|received|d[ei]spatched|picked|kg)$/,
  /^(order|ord|ordered|delivered|del|ship|shipped|supplied|total|pack|case) (qty|quantity)$/,
  /^(price|cost) (each|ea|per|kg)$|^(per|ex|excl|inc|incl|of) |^back order/,
];

/** The position of the space that the recognizer dropped from "QtyOrdered" or "PartNo". */
const MISSING_SPACE =
  /(?<=\b(?:qty|quantity|product|item|part|stock|cat|unit|line|pack|vat))(?=n[aoue]|ord|del|s[hui]|rec|qty|rate|ref|val|am)/g;

export function getColumnRole(heading: string): ColumnRole | undefined {
  const letters = toLetters(heading.replace(/(?<=[a-z] ?)#/i, ' no')).replace(MISSING_SPACE, ' ');
  if (letters === '') {
    return { '#': 'ignored' as const, '@': 'unitCost' as const }[heading];
  }
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0];
}

/** Returns true if word and nextWord, one space apart, head two columns, as in "Qty Description". */
export function isHeadingBoundary(word: string, nextWord: string): boolean {
  const phrase = toLetters(`${word} ${nextWord}`);
  return (
    getColumnRole(word) !== undefined &&
    getColumnRole(nextWord) !== undefined &&
    !/^[#(]/.test(nextWord) &&
    !COMPOUND_HEADINGS.some(pattern => pattern.test(phrase))
  );
}
