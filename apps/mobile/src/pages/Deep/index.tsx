import type { ReactElement } from 'react';
import { useUser } from '@/hooks/useUser';
import { MembershipPage } from '@/pages/Membership';
import { QuestionScreen } from './QuestionScreen';

export function DeepPage(): ReactElement {
  const { isMember, memberUntil } = useUser();
  // Keyed, so that joining again after a lapse starts afresh.
  return isMember ? <QuestionScreen key={memberUntil} /> : <MembershipPage />;
}
