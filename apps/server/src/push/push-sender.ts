export interface PushSender {
  send(userId: string, title: string, body: string): Promise<void>;
}

export interface PushMessage {
  userId: string;
  title: string;
  body: string;
}

export const RECORDED_PUSHES = 1000;

/** Delivers nothing, and records the newest messages. */
export class LocalPushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  async send(userId: string, title: string, body: string): Promise<void> {
    this.messages.push({ userId, title, body });
    if (this.messages.length > RECORDED_PUSHES) this.messages.shift();
  }
}
