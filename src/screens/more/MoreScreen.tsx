import { useTranslation } from 'react-i18next';

import { IconTile, type IconTileProps } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { BabyTabHeader } from '../babySwitcher/BabyTabHeader';
import { PremiumSettingsRow } from '../premium/PremiumSettingsRow';

const ROUTE_APPEARANCE = {
  Upcoming: { icon: 'calendar-month-outline', tone: 'nap' },
  AgeGuide: { icon: 'sprout-outline', tone: 'success' },
  Sharing: { icon: 'account-heart-outline', tone: 'feeding' },
  Import: { icon: 'tray-arrow-down', tone: 'diaper' },
  Export: { icon: 'tray-arrow-up', tone: 'night' },
  Settings: { icon: 'cog-outline', tone: 'neutral' },
} satisfies Record<string, IconTileProps>;

function RouteRow({ route }: { route: keyof typeof ROUTE_APPEARANCE }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile {...ROUTE_APPEARANCE[route]} />}
      title={t(`more.${route}.title`)}
      subtitle={t(`more.${route}.subtitle`)}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BabyTabHeader title={t('common.tabs.More')} />}>
      <ListGroup>
        <RouteRow route="Upcoming" />
        <RouteRow route="AgeGuide" />
      </ListGroup>
      <ListGroup>
        <RouteRow route="Sharing" />
        <PremiumSettingsRow />
      </ListGroup>
      <ListGroup>
        <RouteRow route="Import" />
        <RouteRow route="Export" />
      </ListGroup>
      <ListGroup>
        <RouteRow route="Settings" />
      </ListGroup>
    </Screen>
  );
}
