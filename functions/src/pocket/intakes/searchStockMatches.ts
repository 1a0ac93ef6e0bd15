import type { ActionHandler } from '../../actions/actionHandler';
import { searchStockItems } from '../../shop/stock/searchStockItems';
import { toStockMatch } from './toStockMatch';

const RESULT_COUNT = 20;

export const searchStockMatches: ActionHandler<'searchStockMatches'> = async (
  { text },
  context,
) => {
  const { items } = await searchStockItems(context, text, RESULT_COUNT);
  return items.map(item => toStockMatch(item, context.user.role));
};
