import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import {
  DIAPER_KINDS,
  type DiaperContent,
  type DiaperEvent,
  type DiaperKind,
} from '../../domain/events/event';
import { CareTimeFields } from './CareTimeFields';
import { EventFormFooter } from './EventFormFooter';
import { KindPicker } from './KindPicker';
import { useEventDraft } from './useEventDraft';
import { useSaveCareEvent } from './useSaveCareEvent';

const KIND_ICONS: Record<DiaperKind, IconName> = {
  wet: 'water-outline',
  dirty: 'liquid-spot',
  both: 'diaper-outline',
};

export function DiaperForm({ diaper }: { diaper?: DiaperEvent }) {
  const { t } = useTranslation();
  const saveDiaper = useSaveCareEvent(diaper);
  const form = useEventDraft<DiaperContent>(
    (time) => diaper ?? { type: 'diaper', time, kind: 'wet', note: null },
  );
  const { draft, updateDraft, submitContent, getFieldError } = form;

  return (
    <>
      <KindPicker
        label={t('log.diaper.kind')}
        tone="diaper"
        options={DIAPER_KINDS.map((value) => ({
          value,
          label: t(`log.kind.${value}`),
          icon: KIND_ICONS[value],
        }))}
        value={draft.kind}
        onChange={(kind) => updateDraft({ kind })}
      />
      <CareTimeFields
        value={draft.time}
        error={getFieldError('time')}
        onChange={(time) => updateDraft({ time })}
      />
      <EventFormFooter
        form={form}
        savedEvents={diaper && [diaper]}
        onSave={() => submitContent(draft, saveDiaper)}
      />
    </>
  );
}
