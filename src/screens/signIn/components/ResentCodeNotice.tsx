import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import Notice from '../../../components/states/Notice';
import { useAnnouncement } from '../../../components/states/useAnnouncement';

const MESSAGE = 'A new code is on its way. Check your spam folder too.';

/** Shown inline, because the keyboard would cover a toast. */
export default function ResentCodeNotice(): ReactElement {
  useAnnouncement(MESSAGE);
  return <Notice icon={Mail} tone="positive" message={MESSAGE} />;
}
