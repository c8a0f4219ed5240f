import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Column, Row } from '../../components/Layout';
import { useConfirmation } from '../../components/overlays/DialogProvider';
import { Text } from '../../components/Text';
import type { Invite } from '../../domain/sharing/invite';
import { getCalendarDate } from '../../domain/time/zonedTime';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasSeveralBabies } from '../../hooks/useHasSeveralBabies';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { revokeInvite } from '../../store/sharing/sharingThunks';
import { useTheme } from '../../theme/theme';
import { FIXED_LAYOUT_FONT_SCALE, radii, spacing } from '../../theme/tokens';

function CodeTiles({ code }: { code: string }) {
  const { tints } = useTheme();
  const characters = [...code];
  return (
    <Row accessible role="img" aria-label={characters.join(' ')} style={styles.tiles}>
      {characters.map((character, index) => (
        <Column key={index} isFlexible justify="center" style={[styles.tile, { backgroundColor: tints.nap }]}>
          <Text
            variant="title"
            color="primary"
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {character}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function InviteCard({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { device } = useServices();
  const { name, timeZone } = useBaby();
  const hasSeveralBabies = useHasSeveralBabies();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const revokeRequest = useRequest();
  const shareRequest = useRequest();
  const { code } = invite;
  const date = formatDate(getCalendarDate(invite.expiresAt, timeZone), 'dayMonth');

  async function revokeCode() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.revokeCode.title', { code }),
      message: t('sharing.revokeCode.message'),
      confirmLabel: t('sharing.revokeCode.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeRequest.runRequest((requestId) => dispatch(revokeInvite(invite, requestId)));
  }

  const shareCode = () =>
    shareRequest.runRequest(() => device.shareText(t('sharing.invite.invitation', { name, date, code })));

  return (
    <Card>
      <Row canWrap justify="space-between" gap="sm">
        <Text variant="subheading">{t('sharing.invite.title')}</Text>
        <Button
          label={t('sharing.revokeCode.label')}
          variant="destructiveText"
          isLoading={revokeRequest.isPending}
          onPress={revokeCode}
          style={styles.revokeButton}
        />
      </Row>
      <CodeTiles code={code} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('sharing.invite.validity', { date })}
      </Text>
      {hasSeveralBabies && (
        <Text variant="captionStrong" align="center">
          {t('sharing.invite.singleBaby', { name })}
        </Text>
      )}
      <ErrorMessage message={revokeRequest.errorMessage ?? shareRequest.errorMessage} />
      <Button label={t('sharing.invite.share')} icon="share-variant" onPress={shareCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  revokeButton: { marginVertical: -spacing.md, marginHorizontal: -spacing.xs },
  tiles: { gap: spacing.xs + spacing.xxs },
  tile: { height: 56, borderRadius: radii.tile },
});
