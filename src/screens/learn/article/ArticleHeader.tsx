import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Moon } from '../../../components/illustrations/Moon';
import { NightSky } from '../../../components/illustrations/NightSky';
import { Waves } from '../../../components/illustrations/Waves';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Article } from '../../../data/articles/catalog';
import { getReadingMinutes } from '../../../domain/articles/readingTime';
import { applyOpacity } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { ARTICLE_APPEARANCE } from '../articleAppearance';
import { describeAgeRange } from '../articleText';

function Illustration({ article }: { article: Article }) {
  const { colors } = useTheme();
  const haloStyle = [styles.halo, { backgroundColor: applyOpacity(colors.onSky, 0.07) }];
  return (
    <NightSky aria-hidden style={styles.sky}>
      <View style={styles.moon}>
        <Moon size={26} />
      </View>
      <View style={haloStyle}>
        <View style={haloStyle}>
          <Icon name={ARTICLE_APPEARANCE[article.id].icon} size={52} color="accent" />
        </View>
      </View>
      <Waves height={48} frontColor={applyOpacity(colors.wave, 0.3)} />
    </NightSky>
  );
}

/** The reading time appears once `body` has loaded. */
export function ArticleHeader({ article, body }: { article: Article; body?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Illustration article={article} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t(`learn.articles.${article.id}.title`)}
        </Text>
        <Text color="textSecondary">{t(`learn.articles.${article.id}.summary`)}</Text>
      </Column>
      <Row canWrap gap="sm">
        {article.ageRange && <Badge tone="nap" label={describeAgeRange(t, article.ageRange)} />}
        {body !== undefined && (
          <Badge
            tone="neutral"
            icon="clock-outline"
            label={t('learn.readingTime', { minutes: getReadingMinutes(body) })}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  sky: { height: 156, alignItems: 'center', paddingTop: spacing.sm, borderRadius: radii.hero },
  halo: { padding: spacing.lg, borderRadius: radii.pill },
  moon: { position: 'absolute', top: spacing.xl, right: '14%' },
});
