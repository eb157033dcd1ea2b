import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ShowMoreButton from '@/components/hosting/ShowMoreButton';
import QueryFallback from '@/components/QueryFallback';
import SectionHeader from '@/components/SectionHeader';
import { useAnnouncements } from '@/hooks/hosting';
import { colors, shadows, spacing } from '@/style/theme';
import { formatTimestamp } from '@/utils/dates';
import { isFrozen } from '@contract/eventRules';
import type { SportEvent } from '@contract/events';

/** Renders nothing for a viewer who is neither the host nor in an attendee's family. */
function AnnouncementsSection({
  event,
}: {
  event: SportEvent;
}): ReactElement | null {
  const canRead =
    event.isHost ||
    event.familyAttendances.some(({ status }) => status === 'joined');
  return canRead ? <Announcements event={event} /> : null;
}

function Announcements({ event }: { event: SportEvent }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAnnouncements(event.id);
  const canPost = event.isHost && !isFrozen(event.status);

  if (!canPost && query.items.length === 0 && !query.isError) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('hosting.announcements.title')}
        trailing={
          canPost && (
            <Button
              isCompact
              variant="link"
              icon="circle-plus"
              label={t('hosting.announcements.add')}
              aria-label={t('hosting.announcements.new')}
              onPress={() =>
                navigation.navigate('AnnouncementForm', { eventId: event.id })
              }
            />
          )
        }
      />
      {query.data === undefined && <QueryFallback query={query} isCompact />}
      {query.data !== undefined && query.items.length === 0 && (
        <AppText variant="small" color="muted">
          {t('hosting.announcements.empty')}
        </AppText>
      )}
      {query.items.map(announcement => (
        <View key={announcement.id} style={styles.note}>
          <AppText variant="hand" selectable>
            {announcement.text}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatTimestamp(announcement.createdAt)}
          </AppText>
        </View>
      ))}
      <ShowMoreButton query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  note: {
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.note,
    boxShadow: shadows.paper,
  },
});

export default AnnouncementsSection;
