import { z } from 'zod';
import type { Settings } from '@/server/settings';
import { SECOND } from '@/server/time';

/** Mainland gateways send only an approved template, so there is no free text. */
export interface SmsSender {
  sendCode(phone: string, code: string): Promise<void>;
}

const GatewayReply = z.object({ code: z.string() });

export function createSmsSender({ SMS_URL, SMS_API_KEY, SMS_SIGN_NAME, SMS_TEMPLATE }: Settings): SmsSender | null {
  if (!SMS_URL) return null;
  return {
    async sendCode(phone, code) {
      const response = await fetch(SMS_URL, {
        method: 'POST',
        headers: { Authorization: `Bearer ${SMS_API_KEY}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ phone, signName: SMS_SIGN_NAME, template: SMS_TEMPLATE, params: { code } }),
        signal: AbortSignal.timeout(10 * SECOND),
      });
      if (!response.ok) throw new Error(`The SMS gateway answered HTTP ${response.status}`);
      // Gateways report a refusal in the body of a 200.
      const result = GatewayReply.parse(await response.json());
      if (result.code !== 'OK') throw new Error(`The SMS gateway refused with ${result.code}`);
    },
  };
}
