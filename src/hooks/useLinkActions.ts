import { useServices } from '../services/ServicesContext';
import type { SharedLink } from '../services/ShareService';
import { showToast } from '../store/toastStore';

export function useLinkActions({ title, url }: SharedLink) {
  const { clipboard, openExternalUrl, share } = useServices();
  return {
    shareLink: () =>
      share.shareLink({ title, url }).catch(() => showToast("Couldn't share the link")),
    openLinkExternally: () =>
      openExternalUrl(url).catch(() => showToast("Couldn't open your browser")),
    copyLink: () => {
      clipboard.setString(url);
      showToast('Link copied');
    },
  };
}
