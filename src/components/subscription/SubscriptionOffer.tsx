import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { View } from 'react-native';
import { useCheckout } from '../../hooks/device/useCheckout';
import { usePlans } from '../../hooks/device/usePlans';
import { useIsOnline } from '../../hooks/useIsOnline';
import { STORE_DETAILS } from '../../services/billing/storeDetails';
import { useServices } from '../../services/ServicesContext';
import { Button, OfflineBanner, Panel, PanelRow } from '../ui';
import { CheckoutNotice } from './CheckoutNotice';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { SubscriptionLayout } from './SubscriptionLayout';
import { SubscriptionTerms } from './SubscriptionTerms';

export function SubscriptionOffer() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { data: plans = [], isFetching: isFetchingPlans, refetch: refetchPlans } = usePlans();
  const { startAction, pendingAction, outcome, hasStoreError } = useCheckout();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const selectedPlan = plans.find(plan => plan.productId === selectedProductId) ?? plans.at(0);
  const isRestoring = pendingAction?.type === 'restore';
  const isPurchasing = pendingAction !== undefined && !isRestoring;

  function renderPlans() {
    if (selectedPlan) {
      return (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          disabled={isPurchasing || outcome?.status === 'unverified'}
          onSelect={setSelectedProductId}
        />
      );
    }
    if (isFetchingPlans) {
      return <PlanPickerSkeleton />;
    }
    return (
      <Panel>
        <PanelRow
          icon={CloudOff}
          label="Plans aren't available right now"
          description={`Check your connection and that you're signed in to ${STORE_DETAILS[billing.store].name}.`}
        />
      </Panel>
    );
  }

  function renderPrimaryButton() {
    const disabled = !isOnline || isRestoring || outcome?.status === 'pending';
    if (isPurchasing) {
      return <Button isLoading label="Confirming your purchase" onPress={() => {}} />;
    }
    if (outcome?.status === 'unverified') {
      const { purchase } = outcome;
      return (
        <Button
          disabled={disabled}
          label="Try again"
          onPress={() => startAction({ type: 'verify', purchase })}
        />
      );
    }
    if (selectedPlan) {
      const { productId, formattedPrice, period } = selectedPlan;
      return (
        <Button
          disabled={disabled}
          label={`Subscribe for ${formattedPrice} a ${period}`}
          onPress={() => startAction({ type: 'buy', productId })}
        />
      );
    }
    return isFetchingPlans ? null : (
      <Button disabled={disabled} label="Try again" onPress={refetchPlans} />
    );
  }

  return (
    <SubscriptionLayout
      title="Just the transfers"
      subtitle="Go ad-free on every device you sign in on."
      footer={
        <>
          <OfflineBanner
            message="You're offline. Connect to subscribe or restore."
            hasMargins={false}
          />
          <CheckoutNotice outcome={outcome} hasStoreError={hasStoreError} />
          <View>
            {renderPrimaryButton()}
            <Button
              label="Restore purchase"
              variant="link"
              isLoading={isRestoring}
              disabled={!isOnline || isPurchasing}
              onPress={() => startAction({ type: 'restore' })}
            />
            <SubscriptionTerms />
          </View>
        </>
      }
    >
      {renderPlans()}
    </SubscriptionLayout>
  );
}
