import { getFunctions, httpsCallable } from 'firebase/functions';
import { useState } from 'react';

import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { ErrorMessage } from '../../src/components/ErrorMessage';
import { Row } from '../../src/components/Layout';
import { SectionHeader } from '../../src/components/SectionHeader';
import { useRequest } from '../../src/hooks/useRequest';
import { useAppSelector } from '../../src/hooks/useStore';
import { selectEntitlement } from '../../src/store/premium/premiumSelectors';
import {
  getBillingScript,
  PURCHASE_OUTCOMES,
  STORE_EVENTS,
  updateBillingScript,
  type BillingScript,
} from '../billingScript';

const REPLY_DELAYS_MS = [0, 300, 3000, 30_000];

const TRIAL_STATES = [
  { label: '30 days left', daysLeft: 30 },
  { label: 'Last day', daysLeft: 1 },
  { label: 'Ended', daysLeft: -1 },
];

export function BillingControls({ onServerChange }: { onServerChange: () => void }) {
  const [script, setScript] = useState(getBillingScript);
  const { runRequest, isPending, errorMessage } = useRequest();
  const hasPurchase = useAppSelector((state) => Boolean(selectEntitlement(state)?.plan));

  const changeScript = (changes: Partial<BillingScript>) => setScript(updateBillingScript(changes));

  async function changeServer(functionName: string, data: object) {
    const sendRequest = httpsCallable(getFunctions(), functionName);
    if (await runRequest((requestId) => sendRequest({ ...data, requestId }))) onServerChange();
  }

  return (
    <>
      <SectionHeader title="Purchase outcome" subtitle="A pending purchase is approved after a minute." />
      <Row role="radiogroup" canWrap gap="xs">
        {PURCHASE_OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            label={outcome}
            isSelected={outcome === script.outcome}
            onPress={() => changeScript({ outcome })}
          />
        ))}
      </Row>

      <SectionHeader title="Store delay" />
      <Row role="radiogroup" canWrap gap="xs">
        {REPLY_DELAYS_MS.map((replyDelayMs) => (
          <Chip
            key={replyDelayMs}
            label={`${replyDelayMs / 1000} s`}
            isSelected={replyDelayMs === script.replyDelayMs}
            onPress={() => changeScript({ replyDelayMs })}
          />
        ))}
      </Row>

      <SectionHeader title="Trial" />
      <Row canWrap gap="sm">
        {TRIAL_STATES.map(({ label, daysLeft }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            isCompact
            isDisabled={isPending}
            onPress={() => changeServer('setFakeTrial', { daysLeft })}
          />
        ))}
      </Row>

      <SectionHeader title="Store event" subtitle="Applies to this account’s purchase." />
      <Row canWrap gap="sm">
        {STORE_EVENTS.map((event) => (
          <Button
            key={event}
            label={event}
            variant="secondary"
            isCompact
            isDisabled={isPending || !hasPurchase}
            onPress={() => changeServer('sendFakeStoreEvent', { event })}
          />
        ))}
      </Row>
      <ErrorMessage message={errorMessage} />
    </>
  );
}
