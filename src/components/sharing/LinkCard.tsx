import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import IconButton from '@/components/IconButton';
import Note from '@/components/Note';
import { useShareActions } from '@/hooks/useShareActions';
import { inputStyles } from '@/style/input';
import { spacing } from '@/style/theme';

interface LinkCardProps {
  title: string;
  description: string;
  url: string;
  note?: { headline: string; text: string };
  /** The link's actions. */
  children: ReactNode;
}

function LinkCard({
  title,
  description,
  url,
  note,
  children,
}: LinkCardProps): ReactElement {
  const { t } = useTranslation();
  const { copyLink } = useShareActions();
  return (
    <Card variant="paper" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        </View>
        {note && <Note {...note} isCompact tilt={4} style={styles.note} />}
      </View>
      <View style={[inputStyles.box, inputStyles.withTrailingButton]}>
        <AppText variant="small" numberOfLines={1} style={inputStyles.value}>
          {url}
        </AppText>
        <IconButton
          icon="copy"
          color="deepGreen"
          label={t('sharing.copy')}
          onPress={() => copyLink(url)}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1 },
  note: { minWidth: 68 },
});

export default LinkCard;
