import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/DialogProvider';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { clearRevokedBabyNames } from '../../store/babies/babiesSlice';
import { selectRevokedBabyNames } from '../../store/babies/babySelectors';

/** Tells the user about each baby that someone else removed them from, until they acknowledge it. */
export function RevokedAccessDialog() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const babyNames = useAppSelector(selectRevokedBabyNames);

  useEffect(() => {
    if (babyNames.length === 0) return;
    void requestConfirmation({
      title: t('sharing.revoked.title', { names: babyNames.join(', ') }),
      message: t('sharing.revoked.message'),
      confirmLabel: t('sharing.revoked.confirm'),
      cancelLabel: null,
    }).then(() => dispatch(clearRevokedBabyNames()));
  }, [babyNames, dispatch, requestConfirmation, t]);

  return null;
}
