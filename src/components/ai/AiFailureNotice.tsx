import type { ReactElement } from 'react';

import type { AiFailure } from '../../app/ai/aiFailure';
import TextButton from '../controls/TextButton';
import Notice from '../states/Notice';
import { useAnnouncement } from '../states/useAnnouncement';
import { type AiRequestKind, describeAiFailure } from './describeAiFailure';

type AiFailureNoticeProps = { failure: AiFailure; kind: AiRequestKind; onRetry(): void };

export default function AiFailureNotice({
  failure,
  kind,
  onRetry,
}: AiFailureNoticeProps): ReactElement {
  const description = describeAiFailure(failure, kind);
  useAnnouncement(description.title);

  return (
    <Notice {...description}>
      {failure !== 'dailyLimit' && <TextButton label="Retry" color="label" onPress={onRetry} />}
    </Notice>
  );
}
