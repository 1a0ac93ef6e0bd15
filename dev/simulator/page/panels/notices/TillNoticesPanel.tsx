import { useEffect, useState } from 'react';
import type { TillNotice } from '../../../../../functions/src/notices/listTillNotices';
import { queryPlatform } from '../../../client';
import { selectRequests } from '../../../traffic';
import { ErrorMessage } from '../../components/ErrorMessage';
import type { Panel, PanelProps } from '../panel';

const POLL_INTERVAL_MS = 2000;

function Till({ businessId, tillId }: { businessId: string; tillId: string }) {
  const [result, setResult] = useState<{ notices?: TillNotice[]; errorMessage?: string }>({});

  useEffect(() => {
    function loadNotices() {
      queryPlatform('notices.list', businessId, { tillId }).then(
        response => setResult(response as { notices: TillNotice[] }),
        (error: Error) => setResult({ errorMessage: error.message }),
      );
    }
    loadNotices();
    const interval = setInterval(loadNotices, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [businessId, tillId]);

  return (
    <section className="card stack" aria-label={tillId}>
      <h2>{tillId}</h2>
      <ErrorMessage message={result.errorMessage} />
      {result.notices?.length === 0 && <p className="hint">No notices</p>}
      <ul className="rows">
        {result.notices?.map(notice => (
          <li key={notice.noticeId}>
            <strong>{notice.title}</strong>
            <p>{notice.body}</p>
            <span className="badge">
              {notice.acknowledgedCount}/{notice.recipientCount} got it
            </span>
          </li>
        ))}
      </ul>
    </section>
  );
}

function TillNoticesPanel({ businessId, traffic }: PanelProps) {
  const tillIds = selectRequests(traffic, 'business.upsert').at(-1)?.data.tillIds ?? [];
  return (
    <div className="columns">
      {tillIds.map(tillId => (
        <Till key={tillId} businessId={businessId} tillId={tillId} />
      ))}
    </div>
  );
}

export const tillNoticesPanel: Panel = {
  title: 'Till notices',
  description: 'What each till shows. A notice leaves when all staff have tapped Got it.',
  Component: TillNoticesPanel,
};
