import { useState } from 'react';
import type { Faq } from '../../../../contracts/inbox/models';
import { AppText, ListGroup, ListRow, SearchField, Sheet } from '../../../design-system';
import { useLiveQuery } from '../../../hooks/data/useLiveQuery';
import { getFaqsSource } from '../../../services/backend/inbox';
import { useSession } from '../../../shared/context/SessionContext';
import { matchesSearch } from '../../../shared/utils/matchesSearch';
import { LoadableView } from '../../elements/LoadableView';

interface SavedRepliesSheetProps {
  isVisible: boolean;
  onClose(): void;
  onSelect(answer: string): void;
}

function SavedReplyList({ faqs, onSelect }: { faqs: Faq[]; onSelect(answer: string): void }) {
  const [searchText, setSearchText] = useState('');
  const matches = faqs.filter(faq => matchesSearch(`${faq.question} ${faq.answer}`, searchText));
  return (
    <>
      <SearchField
        placeholder="Search saved replies"
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.length === 0 ? (
        <AppText color="secondary" align="center">
          No saved reply has those words.
        </AppText>
      ) : (
        <ListGroup>
          {matches.map(({ id, question, answer }) => (
            <ListRow
              key={id}
              title={question}
              subtitle={answer}
              subtitleLineCount={2}
              onPress={() => onSelect(answer)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function SavedRepliesSheet({ isVisible, onClose, onSelect }: SavedRepliesSheetProps) {
  const { business } = useSession();
  const faqs = useLiveQuery(getFaqsSource(business.id));
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Saved replies">
      <LoadableView
        loadable={faqs}
        hasBanner={false}
        empty={{
          illustration: 'document',
          title: 'No saved replies',
          text: "Your shop's FAQ answers show up here.",
        }}
      >
        {items => <SavedReplyList faqs={items} onSelect={onSelect} />}
      </LoadableView>
    </Sheet>
  );
}
