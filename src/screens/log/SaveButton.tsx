import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSheetControls } from './sheetControls';

export function SaveButton({ onSave }: { onSave: () => void }) {
  const { t } = useTranslation();
  const { runWhileOpen } = useSheetControls();
  return <Button label={t('common.save')} onPress={() => runWhileOpen(onSave)} />;
}
