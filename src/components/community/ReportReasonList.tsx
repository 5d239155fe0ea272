import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';
import { ReportReason, type ReportInput } from '../../api';
import { useCreateReport } from '../../hooks/community/useModeration';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { spacing } from '../../styles';
import { REPORT_REASON_LABELS } from '../../utils/community/content';
import { AppText, SheetRow, type IconComponent } from '../ui';

const REASON_ICONS: Record<ReportReason, IconComponent> = {
  spam: Megaphone,
  abuse: MessageCircleWarning,
  hate: ShieldAlert,
  misinformation: SearchX,
  other: CircleEllipsis,
};

export function ReportReasonList({ targetType, targetId }: Omit<ReportInput, 'reason'>) {
  const requireSignIn = useRequireSignIn();
  const { mutate: createReport } = useCreateReport();

  return (
    <>
      <AppText color="textMuted" style={styles.hint}>
        What's wrong? The member won't see who reported it.
      </AppText>
      {Object.values(ReportReason).map(reason => (
        <SheetRow
          key={reason}
          label={REPORT_REASON_LABELS[reason]}
          icon={REASON_ICONS[reason]}
          onPress={() =>
            requireSignIn(`report this ${targetType}`, () =>
              createReport({ targetType, targetId, reason }),
            )
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
