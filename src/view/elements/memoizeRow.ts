import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo, type ComponentType } from 'react';

/** Skips rendering when the props are deeply equal, because each snapshot creates every model anew. */
export function memoizeRow<Props extends object>(Row: ComponentType<Props>) {
  return memo(Row, (previous, next) => copyWithStructuralSharing(previous, next) === previous);
}
