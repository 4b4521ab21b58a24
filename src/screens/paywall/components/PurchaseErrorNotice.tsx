import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactElement } from 'react';

import Notice from '../../../components/states/Notice';
import { useAnnouncement } from '../../../components/states/useAnnouncement';
import { PurchaseError, type PurchaseFailure } from '../../../services/billing/billing';

const NOTICES: Record<PurchaseFailure, ComponentProps<typeof Notice>> = {
  canceled: { icon: Info, tone: 'neutral', message: 'Purchase canceled. You weren’t charged.' },
  pending: {
    icon: Hourglass,
    tone: 'warning',
    message: 'Waiting for approval. Plus unlocks right after.',
  },
  failed: {
    icon: CircleAlert,
    tone: 'negative',
    message: 'The purchase didn’t go through. Try again.',
  },
};

export default function PurchaseErrorNotice({ error }: { error: Error }): ReactElement {
  const notice = NOTICES[error instanceof PurchaseError ? error.reason : 'failed'];
  useAnnouncement(notice.message);
  return <Notice {...notice} />;
}
