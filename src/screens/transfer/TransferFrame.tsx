import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';

type FrameProps = PropsWithChildren<{ footer?: ReactNode }>;

export function ImportFrame(props: FrameProps) {
  const { t } = useTranslation();
  return <Screen header={<StackHeader title={t('transfer.import.title')} />} {...props} />;
}

export function ExportFrame(props: FrameProps) {
  const { t } = useTranslation();
  return <Screen header={<StackHeader title={t('transfer.export.title')} />} {...props} />;
}
