import { SEND_TIMEOUT_MS } from './delivery';

export interface Sms {
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the gateway has taken the message. */
  send(sms: Sms): Promise<void>;
}

export function smsGateway(url: string): SmsSender {
  return {
    async send(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw Object.assign(new Error('The SMS gateway refused the message'), {
          responseCode: response.status,
        });
      }
    },
  };
}
