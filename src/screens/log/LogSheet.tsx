import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EVENT_TYPES } from '../../domain/events/event';
import { useBaby } from '../../hooks/useBaby';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useHasSeveralBabies } from '../../hooks/useHasSeveralBabies';
import { DiaperForm } from './DiaperForm';
import { FeedingForm } from './FeedingForm';
import type { LogRequest } from './logRequest';
import { NightWakingForm } from './NightWakingForm';
import { SheetControlsContext } from './sheetControls';
import { SleepForm } from './SleepForm';
import { joinDetails } from './useEventText';

interface LogSheetProps {
  request: LogRequest;
  /** Null closes the sheet. */
  onRequestChange: (request: LogRequest | null) => void;
}

function RequestedForm({ request }: { request: LogRequest }) {
  switch (request.type) {
    case 'sleep':
      return <SleepForm sleep={request.event} initialTimes={request.initialTimes} />;
    case 'feeding':
      return <FeedingForm feeding={request.event} />;
    case 'diaper':
      return <DiaperForm diaper={request.event} />;
    case 'nightWaking':
      return <NightWakingForm night={request.event} />;
  }
}

export function LogSheet({ request, onRequestChange }: LogSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { name } = useBaby();
  const hasSeveralBabies = useHasSeveralBabies();
  const [isDirty, setIsDirty] = useState(false);
  const isClosingRef = useRef(false);
  const isNewEvent = request.type !== 'nightWaking' && !request.event;
  const title = isNewEvent ? t(`log.addTitle.${request.type}`) : t(`log.editTitle.${request.type}`);

  function closeSheet() {
    isClosingRef.current = true;
    onRequestChange(null);
  }

  function runWhileOpen(action: () => void) {
    if (!isClosingRef.current) action();
  }

  function discardForm(onDiscarded: () => void) {
    runWhileOpen(async () => {
      if (isDirty && !(await confirmDiscard())) return;
      setIsDirty(false);
      onDiscarded();
    });
  }

  const switchForm = (nextRequest: LogRequest) => discardForm(() => onRequestChange(nextRequest));

  return (
    <Sheet
      title={joinDetails(title, hasSeveralBabies && name)}
      canSwipeToClose={!isDirty}
      onRequestClose={() => discardForm(closeSheet)}
    >
      {isNewEvent && (
        <SegmentedControl
          label={t('log.type')}
          options={EVENT_TYPES.map((value) => ({ value, label: t(`common.eventType.${value}`) }))}
          value={request.type}
          onChange={(type) => type !== request.type && switchForm({ type })}
        />
      )}
      <SheetControlsContext value={{ setIsDirty, switchForm, closeSheet, runWhileOpen }}>
        <RequestedForm request={request} />
      </SheetControlsContext>
    </Sheet>
  );
}
