import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { usePremiumStatus } from './usePremiumStatus';

export function PremiumSettingsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { summary } = usePremiumStatus();
  return (
    <ListRow
      leading={<IconTile icon="star-four-points-outline" tone="notice" />}
      title={t('premium.name')}
      subtitle={summary}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
