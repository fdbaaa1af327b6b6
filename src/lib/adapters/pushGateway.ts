export interface PushMessage {
  id: number;
  userId: string;
  kind: 'mailed' | 'failed';
  postcardId: string;
  title: string;
  body: string;
}

export type PushMessageHandler = (message: PushMessage) => void;

/** Calls `deliverMessage` for each message that has not been delivered yet, oldest first. */
type MessageFeedReader = (deliverMessage: (message: PushMessage) => Promise<void>) => Promise<void>;

/** Delivers the messages of one registered user. Each `on…` returns the function that unsubscribes. */
export interface PushGateway {
  /** Starts delivery for `userId`, and removes the notifications of any other user. */
  register(userId: string): Promise<void>;
  /** Stops delivery and removes every notification. */
  unregister(): Promise<void>;
  /** Shows the system's prompt for the notification permission. */
  requestPermission(): Promise<void>;
  /** Delivers the messages of `readFeed`, if `userId` is the registered user. */
  pollMessages(userId: string, readFeed: MessageFeedReader): Promise<void>;
  onMessage(handler: PushMessageHandler): () => void;
  /** Calls `handler` when the user taps a notification, also for the tap that started the app. */
  onNotificationTap(handler: PushMessageHandler): () => void;
}

/** The system's notification list. */
export interface LocalNotifier {
  requestPermission(): Promise<void>;
  presentMessage(message: PushMessage): Promise<void>;
  listPresentedMessages(): Promise<PushMessage[]>;
  dismissMessage(message: PushMessage): Promise<void>;
  onTap(handler: PushMessageHandler): () => void;
}
