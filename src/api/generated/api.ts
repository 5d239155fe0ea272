/**
 * Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  AcknowledgeNotificationHeaders,
  Cluster,
  ClusterId,
  ClusterPage,
  DeviceInput,
  Entitlement,
  FeedbackInput,
  GetFeedParams,
  ListClustersParams,
  ListNotificationsHeaders,
  ListTopicsParams,
  NotificationList,
  Operator,
  PurchaseInput,
  RegisterDeviceHeaders,
  SourceList,
  Topic,
  TopicId,
  TopicPage,
  UnregisterDeviceHeaders,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Returns the operator's contact address.
 */
export const getOperator = (options?: SecondParameter<typeof sendRequest<Operator>>) => {
  return sendRequest<Operator>({ url: `/v1/operator`, method: 'GET' }, options);
};

/**
 * @summary Stores a message for the team. At most 10 per IP address in 24 hours.
 */
export const createFeedback = (
  feedbackInput: FeedbackInput,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/v1/feedback`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: feedbackInput,
    },
    options,
  );
};

/**
 * @summary Lists the clusters of the last 7 days by descending importance.
 */
export const getFeed = (
  params?: GetFeedParams,
  options?: SecondParameter<typeof sendRequest<ClusterPage>>,
) => {
  return sendRequest<ClusterPage>({ url: `/v1/feed`, method: 'GET', params }, options);
};

/**
 * @summary Lists the clusters of the last 90 days, newest first.
 */
export const listClusters = (
  params?: ListClustersParams,
  options?: SecondParameter<typeof sendRequest<ClusterPage>>,
) => {
  return sendRequest<ClusterPage>({ url: `/v1/clusters`, method: 'GET', params }, options);
};

/**
 * @summary Returns one cluster with all of its articles.
 */
export const getCluster = (
  clusterId: ClusterId,
  options?: SecondParameter<typeof sendRequest<Cluster>>,
) => {
  return sendRequest<Cluster>({ url: `/v1/clusters/${clusterId}`, method: 'GET' }, options);
};

/**
 * @summary Lists clubs, leagues and players. Exact matches of `q` come first, then the most popular.
 */
export const listTopics = (
  params?: ListTopicsParams,
  options?: SecondParameter<typeof sendRequest<TopicPage>>,
) => {
  return sendRequest<TopicPage>({ url: `/v1/topics`, method: 'GET', params }, options);
};

/**
 * @summary Returns one topic.
 */
export const getTopic = (
  topicId: TopicId,
  options?: SecondParameter<typeof sendRequest<Topic>>,
) => {
  return sendRequest<Topic>({ url: `/v1/topics/${topicId}`, method: 'GET' }, options);
};

/**
 * @summary Lists the enabled sources by name.
 */
export const listSources = (options?: SecondParameter<typeof sendRequest<SourceList>>) => {
  return sendRequest<SourceList>({ url: `/v1/sources`, method: 'GET' }, options);
};

/**
 * A bearer token links the device to that session, and a request without one unlinks it. The end of the session also unlinks it.
 * @summary Registers the device for notifications and replaces its blocks.
 */
export const registerDevice = (
  deviceInput: DeviceInput,
  headers: RegisterDeviceHeaders,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/v1/device`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json', ...headers },
      data: deviceInput,
    },
    options,
  );
};

/**
 * @summary Stops notifications to the device.
 */
export const unregisterDevice = (
  headers: UnregisterDeviceHeaders,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/v1/device`, method: 'DELETE', headers }, options);
};

/**
 * Answers 404 when the device is not registered.
 * @summary Lists the device's unacknowledged notifications of the last 6 hours, most important first.
 */
export const listNotifications = (
  headers: ListNotificationsHeaders,
  options?: SecondParameter<typeof sendRequest<NotificationList>>,
) => {
  return sendRequest<NotificationList>(
    { url: `/v1/device/notifications`, method: 'GET', headers },
    options,
  );
};

/**
 * @summary Marks the device's notification for a cluster as delivered.
 */
export const acknowledgeNotification = (
  clusterId: ClusterId,
  headers: AcknowledgeNotificationHeaders,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/v1/device/notifications/${clusterId}`, method: 'DELETE', headers },
    options,
  );
};

/**
 * `receipt_invalid`, `subscription_inactive` and `receipt_other_account` are final. `purchase_pending` and `store_unavailable` can succeed on a retry.
 * @summary Verifies a store receipt, after a purchase or a restore, and sets `adFreeUntil`.
 */
export const verifyPurchase = (
  purchaseInput: PurchaseInput,
  options?: SecondParameter<typeof sendRequest<Entitlement>>,
) => {
  return sendRequest<Entitlement>(
    {
      url: `/v1/me/purchases`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: purchaseInput,
    },
    options,
  );
};

export type GetOperatorResult = NonNullable<Awaited<ReturnType<typeof getOperator>>>;
export type CreateFeedbackResult = NonNullable<Awaited<ReturnType<typeof createFeedback>>>;
export type GetFeedResult = NonNullable<Awaited<ReturnType<typeof getFeed>>>;
export type ListClustersResult = NonNullable<Awaited<ReturnType<typeof listClusters>>>;
export type GetClusterResult = NonNullable<Awaited<ReturnType<typeof getCluster>>>;
export type ListTopicsResult = NonNullable<Awaited<ReturnType<typeof listTopics>>>;
export type GetTopicResult = NonNullable<Awaited<ReturnType<typeof getTopic>>>;
export type ListSourcesResult = NonNullable<Awaited<ReturnType<typeof listSources>>>;
export type RegisterDeviceResult = NonNullable<Awaited<ReturnType<typeof registerDevice>>>;
export type UnregisterDeviceResult = NonNullable<Awaited<ReturnType<typeof unregisterDevice>>>;
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>;
export type AcknowledgeNotificationResult = NonNullable<
  Awaited<ReturnType<typeof acknowledgeNotification>>
>;
export type VerifyPurchaseResult = NonNullable<Awaited<ReturnType<typeof verifyPurchase>>>;
