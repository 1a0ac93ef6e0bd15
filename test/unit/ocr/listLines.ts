import { parseLineItems } from '../../../functions/src/ai/lineItems/parseLineItems';
import { toPage } from '../../support/toPage';

/** Parses printout and formats each line as "quantity × [sku] name @ unitCost". */
export function listLines(printout: string): string[] {
  return parseLineItems(toPage(printout)).lines.map(({ quantity, sku, name, unitCost }) =>
    [`${quantity} ×`, sku && `[${sku}]`, name, unitCost && `@ ${unitCost}`]
      .filter(Boolean)
      .join(' '),
  );
}
