import { useTranslation } from 'react-i18next';

import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { FEEDING_KINDS, type FeedingContent, type FeedingEvent } from '../../domain/events/event';
import { clearUnusedQuantities, suggestFeeding } from '../../domain/events/feeding';
import { selectFeedings } from '../../store/events/eventSelectors';
import { CareTimeFields } from './CareTimeFields';
import { EventFormFooter } from './EventFormFooter';
import { FeedingQuantity } from './FeedingQuantity';
import { KindPicker } from './KindPicker';
import { useEventDraft } from './useEventDraft';
import { useLogSnapshot } from './useLogSnapshot';
import { useSaveCareEvent } from './useSaveCareEvent';

export function FeedingForm({ feeding }: { feeding?: FeedingEvent }) {
  const { t } = useTranslation();
  const feedings = useLogSnapshot(selectFeedings);
  const saveFeeding = useSaveCareEvent(feeding);
  const form = useEventDraft<FeedingContent>((now) => feeding ?? suggestFeeding(feedings, now));
  const { draft, updateDraft, submitContent, getFieldError } = form;

  function saveDraft() {
    // An imported feeding may have a quantity that the form does not show, such as a bottle's duration.
    submitContent(draft.kind === feeding?.kind ? draft : clearUnusedQuantities(draft), saveFeeding);
  }

  return (
    <>
      <KindPicker
        label={t('log.feeding.kind')}
        tone="feeding"
        options={FEEDING_KINDS.map((value) => ({
          value,
          label: t(`log.kind.${value}`),
          icon: EVENT_APPEARANCE[value].icon,
          isIconMirrored: value === 'breastRight',
        }))}
        value={draft.kind}
        onChange={(kind) => updateDraft({ kind })}
      />
      <FeedingQuantity form={form} earlierFeedings={feeding ? [] : feedings} />
      <CareTimeFields
        value={draft.time}
        error={getFieldError('time')}
        onChange={(time) => updateDraft({ time })}
      />
      <EventFormFooter form={form} savedEvents={feeding && [feeding]} onSave={saveDraft} />
    </>
  );
}
