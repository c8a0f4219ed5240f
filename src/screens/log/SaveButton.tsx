import { useTranslation } from 'react-i18next';

import { useSheetControls } from './sheetControls';
import { Button } from '../../components/Button';

export function SaveButton({ onSave }: { onSave: () => void }) {
  const { t } = useTranslation();
  const { runWhileOpen } = useSheetControls();
  return <Button label={t('common.save')} onPress={() => runWhileOpen(onSave)} />;
}
