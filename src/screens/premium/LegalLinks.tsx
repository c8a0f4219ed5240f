import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

const SECTIONS_BY_DOCUMENT = {
  terms: ['guidance', 'account', 'trial', 'subscriptions', 'cancellation', 'afterPremium'],
  privacy: ['storedData', 'purpose', 'visibility', 'processors', 'payments', 'control'],
} as const;

type LegalDocument = keyof typeof SECTIONS_BY_DOCUMENT;

/** A row of links that open the terms and the privacy notice. `children` come first in the row. */
export function LegalLinks({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  return (
    <Row canWrap justify="center" style={styles.links}>
      {children}
      <Row canWrap justify="center" style={styles.links}>
        <Button
          variant="text"
          label={t('premium.legal.terms.link')}
          onPress={() => setOpenDocument('terms')}
        />
        <Button
          variant="text"
          label={t('premium.legal.privacy.link')}
          onPress={() => setOpenDocument('privacy')}
        />
      </Row>
      {openDocument && (
        <Sheet title={t(`premium.legal.${openDocument}.title`)} onRequestClose={() => setOpenDocument(null)}>
          {SECTIONS_BY_DOCUMENT[openDocument].map((section) => (
            <Column key={section} gap="xs">
              <Text role="heading" variant="bodyStrong">
                {t(`premium.legal.${section}.title`)}
              </Text>
              <Text color="textSecondary">{t(`premium.legal.${section}.body`)}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { maxWidth: '100%', columnGap: spacing.sm },
});
