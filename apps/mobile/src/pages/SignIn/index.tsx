import { emailSchema } from '@twinpicks/core';
import { useState, type ReactElement } from 'react';
import { useCheckedText } from '@/hooks/useCheckedText';
import { CodeStep, type SentMail } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInPage(): ReactElement {
  const email = useCheckedText(emailSchema);
  const [sent, setSent] = useState<SentMail | null>(null);
  return sent ? (
    <CodeStep sent={sent} onBack={() => setSent(null)} />
  ) : (
    <EmailStep email={email} onSent={setSent} />
  );
}
