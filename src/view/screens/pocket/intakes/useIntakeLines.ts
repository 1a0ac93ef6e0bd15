import { v4 as createUuid } from 'uuid';
import type { LineValues, StockMatch } from '../../../../../contracts/pocket/models';
import { useServices } from '../../../../shared/context/ServicesContext';
import { isUnresolved, updateLine, type DraftLine } from './intakeDraft';
import type { ChangeDraft } from './useIntakeDraft';

export type IntakeLines = ReturnType<typeof useIntakeLines>;

/** The edits that the review table makes to the draft's lines. */
export function useIntakeLines(changeDraft: ChangeDraft) {
  const { backend } = useServices();

  function changeLine(lineId: string, changes: Partial<DraftLine>) {
    changeDraft(draft => updateLine(draft, lineId, changes));
  }

  /** If the request fails, the line keeps its buttons for manual matching. */
  async function suggestMatch(lineId: string, { name, sku }: LineValues) {
    const result = await backend.callAction('findStockMatch', { name, sku }).catch(() => undefined);
    changeDraft(draft =>
      draft.lines.some(line => line.id === lineId && isUnresolved(line))
        ? updateLine(draft, lineId, { match: result?.match })
        : draft,
    );
  }

  return {
    addLine(values: LineValues) {
      const line = { ...values, id: createUuid(), uncertainFields: [] };
      changeDraft(draft => ({ ...draft, lines: [...draft.lines, line] }));
      void suggestMatch(line.id, values);
    },
    /** Saving a line confirms its values. */
    saveLine(line: DraftLine, values: LineValues) {
      const match = line.match && { ...line.match, isUncertain: false };
      changeLine(line.id, { ...values, uncertainFields: [], match });
      if (isUnresolved(line) && (values.name !== line.name || values.sku !== line.sku)) {
        void suggestMatch(line.id, values);
      }
    },
    reopenLine: ({ id }: DraftLine, values?: LineValues) =>
      changeLine(id, { ...values, match: undefined, resolution: undefined }),
    deleteLine: ({ id }: DraftLine) =>
      changeDraft(draft => ({ ...draft, lines: draft.lines.filter(line => line.id !== id) })),
    setQuantity: ({ id, uncertainFields }: DraftLine, quantityMilli: number) =>
      changeLine(id, {
        quantityMilli,
        uncertainFields: uncertainFields.filter(field => field !== 'quantity'),
      }),
    matchLine: ({ id }: DraftLine, match: StockMatch) => changeLine(id, { match }),
    resolveLine: ({ id }: DraftLine, resolution: DraftLine['resolution']) =>
      changeLine(id, { resolution }),
    createAllUnresolved: () =>
      changeDraft(draft => ({
        ...draft,
        lines: draft.lines.map(line =>
          isUnresolved(line) ? { ...line, resolution: 'create' } : line,
        ),
      })),
  };
}
