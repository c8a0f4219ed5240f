import { OfflineCard } from '../../components/OfflineCard';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';

export function OfflineNotice({ message }: { message: string }) {
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : <OfflineCard message={message} />;
}
