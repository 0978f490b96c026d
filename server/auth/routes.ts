import { ensureAccount } from '@/server/account/queries';
import { route } from '@/server/http/route';
import type { Services } from '@/server/services';
import { providerNames } from '@/server/status/providers';
import { HOUR } from '@/server/time';
import { CodeProof, CodeRequest, PasswordProof, SignedIn, SignInOptions } from '@/shared/contracts/auth';
import { sendCode, spendCode } from './codes';
import { readIdentifier } from './identifier';
import { checkPassword } from './passwords';
import { issueToken, revokeToken } from './tokens';

const limitAddress = ({ rateLimits, settings }: Services, ip: string) =>
  rateLimits.spend({ name: 'sign-in', key: ip, count: settings.SIGN_IN_CALLS_PER_IP_HOUR, per: HOUR });

export const authRoutes = [
  route({
    method: 'get',
    path: '/auth/options',
    summary: 'Say whether codes go by SMS too, and name the AI providers',
    access: 'public',
    reply: SignInOptions,
    handler: (_call, { sms, settings }) => ({ sms: sms !== null, providers: providerNames(settings) }),
  }),
  route({
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code to a phone or e-mail address',
    access: 'public',
    body: CodeRequest,
    async handler({ body, ip }, services) {
      await limitAddress(services, ip);
      await sendCode(services, readIdentifier(body.identifier), body.language ?? 'zh');
    },
  }),
  route({
    method: 'post',
    path: '/auth/verify',
    summary: 'Sign in with a code; the first time makes the account',
    access: 'public',
    body: CodeProof,
    reply: SignedIn,
    async handler({ body, ip }, services) {
      await limitAddress(services, ip);
      const identifier = readIdentifier(body.identifier);
      await spendCode(services, identifier, body.code);
      const account = await ensureAccount(services.db, identifier, services.clock.now());
      return issueToken(services, account.id, 'code');
    },
  }),
  route({
    method: 'post',
    path: '/auth/password',
    summary: 'Sign in with a password',
    access: 'public',
    body: PasswordProof,
    reply: SignedIn,
    async handler({ body, ip }, services) {
      await limitAddress(services, ip);
      const account = await checkPassword(services, readIdentifier(body.identifier), body.password);
      return issueToken(services, account.id, 'password');
    },
  }),
  route({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    handler: ({ caller }, { db }) => revokeToken(db, caller),
  }),
];
