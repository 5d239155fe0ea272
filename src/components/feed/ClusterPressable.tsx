import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { VisibleCluster } from '../../utils/blocks';
import { Touchable } from '../ui';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Save, share or block' },
];

/** Opens the enclosing ClusterList's long-press sheet. */
export const OpenClusterSheetContext = createContext<(visibleCluster: VisibleCluster) => void>(
  () => {},
);

interface ClusterPressableProps {
  visibleCluster: VisibleCluster;
  accessibilityLabel: string;
  children: ReactNode;
  /** Also pressable, but outside the labelled element, so that screen readers reach its controls. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A list row that opens Story Detail on a tap and the action sheet on a long press. */
export function ClusterPressable({
  visibleCluster,
  accessibilityLabel,
  children,
  footer,
  style,
  contentStyle,
}: ClusterPressableProps) {
  const navigation = useNavigation();
  const openClusterSheet = useContext(OpenClusterSheetContext);
  const openDetail = () =>
    navigation.navigate('ClusterDetail', { clusterId: visibleCluster.cluster.id });
  const openSheet = () => openClusterSheet(visibleCluster);

  return (
    <Touchable
      testID="cluster-card"
      accessible={false}
      accessibilityRole={undefined}
      tabIndex={-1}
      feedback="highlight"
      onPress={openDetail}
      onLongPress={openSheet}
      style={style}
    >
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event =>
          event.nativeEvent.actionName === 'longpress' ? openSheet() : openDetail()
        }
        style={contentStyle}
      >
        {children}
      </View>
      {footer}
    </Touchable>
  );
}
