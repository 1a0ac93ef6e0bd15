import { toLetters } from '../ocr/words';

/**
 * - `subtotal`: the sum of the lines.
 * - `total`: a sum that can include tax and carriage.
 * - `payment`: how the total was paid.
 * - `adjustment`: tax, carriage, a discount or a tip, which can also stand between items.
 */
export type RowKind = 'item' | 'subtotal' | 'total' | 'payment' | 'adjustment';

function compileWords(alternatives: string): RegExp {
  return new RegExp(
    `\\b(?:${alternatives.trim().split(/\s+/).join('|').replaceAll('_', ' ?')})\\b`,
    'g',
  );
}

/** In order of precedence: "Total VAT" is tax, and "Cash total" is a payment. */
const KEYWORDS: [RowKind, RegExp][] = [
  [
    'subtotal',
    compileWords(`su?[bh]_[a-z]?_t?[a-z]?ta?[li] sub_tot subt sbtl netto? nett net_total goods_(?:total|value)
      total_goods items?_total zwischensumme sous_total subtotaal subtotale total_ht merchandise
      total_(?:ex|excl|excluding|before)_(?:vat|tax|gst) base_imponible imponibile`),
  ],
  [
    'adjustment',
    compileWords(`v_a_t tax(?:es|able)? tx [ghpq]st [cs]gst mwst ust tva iva btw moms levy duty
      carriage delivery shipping freight postage p_p handling packing porto versand(?:kosten)?
      surcharge service_(?:charge|chg|chrg|fee) s(?:r?vc|erv)_(?:charge|chg|chrg) service gratuity grat tips?
      discounts? disc rabatt remise descuento sconto korting coupons? voucher promo(?:tion)? savings? saved
      round(?:ing|ed)? deposit pfand (?:reg|regular|original)_price points`),
  ],
  [
    'payment',
    compileWords(`cash change tender(?:ed)? tend paid payments? visa master_card amex maestro debit credit
      card cheque eftpos contactless bar gegeben ruckgeld efectivo cambio especes contanti kontant`),
  ],
  [
    'total',
    compileWords(`t_[o0]_t_a_[li]s? tota tot ttl tl totaal totale totalt summe gesamt(?:betrag|summe)? betrag
      number_of no_of importe amount balance bal due to_pay payable (?:carried|brought)_forward a_payer te_betalen`),
  ],
];

/** Words that accompany a keyword without making its row an item. */
const QUALIFIERS =
  compileWords(`[a-z] am pm at on of to for and the in inc incl included including ex excl
  grand net gross order invoice bill sales? state local city county food liquor beverage bev charges? fee
  cost rate standard std zero reduced next day express fuel trade settlement loyalty member staff open
  manager store you your today items? lines? units? cases? qty quantity number no count weight kg page
  value goods eur euro gbp usd chf rm rs kr ttc added suggested adj adjustment dine eat take out away
  parcels? pallets? cartons? boxes packages? purchase received sub final check new now pay free`);

/** Classifies a row by label, its text without figures. "Total Greek Yoghurt" is an item. */
export function getRowKind(label: string): RowKind {
  const letters = normalizeLabel(label);
  const remainder = KEYWORDS.reduce((text, [, pattern]) => text.replace(pattern, ''), letters);
  const isOnlyKeywords = remainder.replace(QUALIFIERS, '').trim() === '';
  return (isOnlyKeywords && findKeywordKind(label)) || 'item';
}

/** Returns the kind of the keyword in label, whatever other words it has. */
export function findKeywordKind(label: string): RowKind | undefined {
  const letters = normalizeLabel(label);
  return KEYWORDS.find(([, pattern]) => letters.search(pattern) >= 0)?.[0];
}

/** Restores the spaces of "GrandTotal" and "Totalitems". */
function normalizeLabel(label: string): string {
  return toLetters(label).replace(
    /(?<=[a-z]{3})(?=total)|(?<=total)(?=[a-z]{3})|(?<=sales)(?=tax)|(?<=amount|balance|change)(?=due)/g,
    ' ',
  );
}
