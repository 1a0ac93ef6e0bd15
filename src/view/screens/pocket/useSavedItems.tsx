import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { usePagedQuery, type PagedLoadable } from '../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { getIntakesSource, getOwnDocumentsSource } from '../../../services/backend/pocket';
import { useSession } from '../../../shared/context/SessionContext';
import { useAppSelector } from '../../../shared/redux/hooks';
import { formatCount } from '../../../shared/utils/formatText';
import { getIntakeTitle, listIntakeDrafts } from './intakes/intakeDraft';
import { mergePagedLists } from './mergePagedLists';
import { MinutesRow } from './minutes/MinutesRow';
import { useMinutesListItems } from './minutes/useMinutesListItems';
import { SavedRow } from './SavedRow';

export interface SavedItem {
  id: string;
  timeMs: number;
  row: ReactNode;
}

function mapList<Model>(
  list: PagedLoadable<Model>,
  toItem: (model: Model) => SavedItem,
): PagedLoadable<SavedItem> {
  return { ...list, data: list.data?.map(toItem) };
}

/** Unfinished scans, then the shop's intakes and the user's own minutes and documents, newest first. */
export function useSavedItems(): PagedLoadable<SavedItem> {
  const navigation = useNavigation();
  const { business, user } = useSession();
  const { formatRecentTime } = useFormatter();
  const drafts = listIntakeDrafts(useAppSelector(state => state.drafts));
  const intakes = usePagedQuery(getIntakesSource(business.id));
  const minutes = useMinutesListItems();
  const documents = usePagedQuery(getOwnDocumentsSource(business.id, user.id));

  const draftItems = drafts.map(({ id, supplierName, lines, createdAtMs }) => ({
    id: `draft/${id}`,
    timeMs: createdAtMs,
    row: (
      <SavedRow
        icon={Package}
        title={getIntakeTitle(supplierName)}
        subtitle={`${lines.length === 0 ? 'Not read yet' : formatCount(lines.length, 'line')} · ${formatRecentTime(createdAtMs)}`}
        badge={{ label: 'To check', tone: 'warning' }}
        onPress={() => navigation.navigate('IntakeReview', { intakeId: id })}
      />
    ),
  }));

  const saved = mergePagedLists([
    mapList(intakes, ({ id, supplierName, lines, postedAt }) => ({
      id: `intake/${id}`,
      timeMs: postedAt,
      row: (
        <SavedRow
          icon={Package}
          title={getIntakeTitle(supplierName)}
          subtitle={`${formatCount(lines.length, 'line')} · ${formatRecentTime(postedAt)}`}
          badge={{ label: 'Posted', tone: 'success' }}
          onPress={() => navigation.navigate('Intake', { intakeId: id })}
        />
      ),
    })),
    mapList(minutes, item => ({
      id: `minutes/${item.id}`,
      timeMs: item.timeMs,
      row: <MinutesRow item={item} />,
    })),
    mapList(documents, ({ id, title, savedAt }) => ({
      id: `document/${id}`,
      timeMs: savedAt,
      row: (
        <SavedRow
          icon={FileText}
          title={title}
          subtitle={`Document · ${formatRecentTime(savedAt)}`}
          badge={{ label: 'Saved' }}
          onPress={() => navigation.navigate('Document', { documentId: id })}
        />
      ),
    })),
  ]);

  return drafts.length === 0 ? saved : { ...saved, data: [...draftItems, ...(saved.data ?? [])] };
}
