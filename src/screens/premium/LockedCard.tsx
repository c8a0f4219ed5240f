import { Button } from '../../components/Button';
import type { PremiumFeature } from '../../domain/premium/access';
import { useAppNavigation } from '../../navigation/routes';

export function LockedCard(_props: { feature: PremiumFeature }) {
  const navigation = useAppNavigation();
  return <Button label="See Premium" onPress={() => navigation.navigate('Premium')} />;
}
