import AtSign from 'lucide-react-native/icons/at-sign';
import { useOperator } from '../../hooks/useOperator';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { PanelRow } from '../ui';

/** Renders nothing until the operator's address is known. */
export function OperatorContactRow() {
  const { clipboard, openExternalUrl } = useServices();
  const contactEmail = useOperator().data?.contactEmail;
  if (!contactEmail) {
    return null;
  }

  // Opening a mailto URL fails on a phone without a mail app.
  const composeEmail = () =>
    openExternalUrl(`mailto:${contactEmail}`).catch(() => {
      clipboard.setString(contactEmail);
      showToast('Address copied');
    });

  return (
    <PanelRow icon={AtSign} label="Contact us" description={contactEmail} onPress={composeEmail} />
  );
}
