import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { personalColors, radii, spacing } from '@/style/theme';
import type { FamilyAttendance } from '@contract/events';
import { joinDetails } from '@contract/formatting';

/** Names the family members who attend, each in their personal color. */
function FamilyTags({
  attendances,
}: {
  attendances: FamilyAttendance[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      {attendances.map(({ userId, displayName, color, status }) => (
        <View
          key={userId}
          style={[styles.tag, { backgroundColor: personalColors[color] }]}>
          <AppText variant="captionStrong" color="white">
            {joinDetails([
              displayName,
              status !== 'joined' && t(`events.stamp.${status}`),
            ])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.row,
  },
});

export default FamilyTags;
