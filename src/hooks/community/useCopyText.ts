import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';

export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  return text => {
    clipboard.setString(text);
    showToast('Copied');
  };
}
