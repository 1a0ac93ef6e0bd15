import type { ActionHandler } from '../../actions/actionHandler';
import { searchStockItems } from './searchStockItems';

const RESULT_LIMIT = 30;

export const searchStock: ActionHandler<'searchStock'> = ({ text }, context) =>
  searchStockItems(context, text, RESULT_LIMIT);
