import express from 'express';
import { z } from 'zod';
import type { Deliver } from '@/dev/outbox';
import { serveLocally, type StandIn } from './stand-in';

const GATEWAY_ACCOUNT = { SMS_API_KEY: 'local', SMS_SIGN_NAME: '想想学', SMS_TEMPLATE: 'sign-in' };

const Sending = z.object({
  phone: z.e164(),
  signName: z.literal(GATEWAY_ACCOUNT.SMS_SIGN_NAME),
  template: z.literal(GATEWAY_ACCOUNT.SMS_TEMPLATE),
  params: z.object({ code: z.string() }),
});

export async function startSmsGateway(deliver: Deliver): Promise<StandIn & { refuseNext(): void }> {
  const refusals: string[] = [];

  function send({ phone, signName, params }: z.infer<typeof Sending>): string {
    deliver({ to: phone, text: `【${signName}】您的验证码是 ${params.code}。` });
    return 'OK';
  }

  const { url, close } = await serveLocally(
    express().post('/', express.json(), (request, response) => {
      if (request.get('authorization') !== `Bearer ${GATEWAY_ACCOUNT.SMS_API_KEY}`) response.sendStatus(401);
      else response.json({ code: refusals.pop() ?? send(Sending.parse(request.body)) });
    }),
  );

  return {
    notice: 'SMS goes to this terminal and /dev/outbox. Set SMS_URL to send it.',
    settings: { ...GATEWAY_ACCOUNT, SMS_URL: url },
    refuseNext: () => void refusals.push('OUT_OF_CREDIT'),
    close,
  };
}
