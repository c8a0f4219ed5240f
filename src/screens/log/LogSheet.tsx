import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogRequest } from './logRequest';
import { SleepForm } from './SleepForm';
import { Sheet } from '../../components/overlays/Sheet';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

export function LogSheet({ request, onClose }: { request: LogRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(request.event ? 'log.editTitle.sleep' : 'log.addTitle.sleep')}
      canSwipeToClose={!isDirty}
      onRequestClose={requestClose}
    >
      {request.type === 'sleep' && (
        <SleepForm
          sleep={request.event}
          initialTimes={request.initialTimes}
          onDirtyChange={setIsDirty}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
