import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PurchaseOutcome } from '../../services/billing/purchaseFlow';
import { Notice } from '../ui';

const ICONS = { neutral: Info, info: Clock, error: CircleAlert };

interface NoticeContent {
  tone: keyof typeof ICONS;
  message: string;
}

const STORE_ERROR_CONTENT: NoticeContent = {
  tone: 'error',
  message: "The store couldn't complete that. Try again in a moment.",
};

function describeOutcome(outcome: PurchaseOutcome): NoticeContent | undefined {
  switch (outcome.status) {
    case 'active':
      return undefined;
    case 'pending':
      return {
        tone: 'info',
        message: 'Your payment is waiting for approval. Ads switch off as soon as it goes through.',
      };
    case 'cancelled':
      return { tone: 'neutral', message: "Purchase cancelled. You haven't been charged." };
    case 'notFound':
      return { tone: 'neutral', message: 'No subscription found for this store account.' };
    case 'refused':
      return { tone: 'error', message: outcome.message };
    case 'unverified':
      return {
        tone: 'error',
        message:
          "We couldn't confirm your purchase, so ads are still on. Trying again won't charge you twice.",
      };
  }
}

interface CheckoutNoticeProps {
  outcome?: PurchaseOutcome;
  hasStoreError: boolean;
}

export function CheckoutNotice({ outcome, hasStoreError }: CheckoutNoticeProps) {
  const content = hasStoreError ? STORE_ERROR_CONTENT : outcome && describeOutcome(outcome);
  useAnnouncement(content?.message);
  return content ? <Notice {...content} icon={ICONS[content.tone]} hasMargins={false} /> : null;
}
