import { CodeStep } from './code-step';
import { IdentifyStep } from './identify-step';
import { NewPasswordStep } from './new-password-step';
import { useSignIn } from './use-sign-in';

export function SignInScreen() {
  const flow = useSignIn();
  const { step } = flow;
  if (step.name === 'code') return <CodeStep flow={flow} {...step} />;
  if (step.name === 'newPassword') return <NewPasswordStep flow={flow} proven={step.proven} />;
  return <IdentifyStep flow={flow} />;
}
