import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import AppText from '@/components/AppText';
import FontScaleLimit from '@/components/FontScaleLimit';
import HighlightThumbnail from '@/components/highlights/HighlightThumbnail';
import Icon from '@/components/Icon';
import Polaroid from '@/components/Polaroid';
import Touchable from '@/components/Touchable';
import { colors, radii, spacing } from '@/style/theme';
import { formatClipTime } from '@contract/formatting';
import type { Highlight } from '@contract/highlights';

const TILTS = [-2, 1.5, -1, 2, -1.5];

interface HighlightPolaroidProps {
  highlight: Highlight;
  /** Position in its list, which sets the tilt. */
  index: number;
  /** Replaces opening the player. */
  onPressEdit?: () => void;
}

function HighlightPolaroid({
  highlight,
  index,
  onPressEdit,
}: HighlightPolaroidProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: highlightId, ownerId, title } = highlight;
  const duration = formatClipTime(highlight.durationSec);
  const onPressPlay = () =>
    navigation.navigate('HighlightPlayer', { ownerId, highlightId });

  return (
    <Touchable
      aria-label={
        onPressEdit
          ? t('highlights.editNamed', { title })
          : t('highlights.playNamed', { title, duration })
      }
      onPress={onPressEdit ?? onPressPlay}>
      <FontScaleLimit>
        <Polaroid
          isCompact
          caption={title}
          aspectRatio={6 / 5}
          tilt={TILTS[index % TILTS.length]}>
          <HighlightThumbnail highlight={highlight} />
          {onPressEdit && (
            <View style={styles.editOverlay}>
              <Icon name="pencil" size={24} color="white" />
            </View>
          )}
        </Polaroid>
        {!onPressEdit && (
          <View style={styles.duration}>
            <Icon name="play" size={10} color="white" />
            <AppText variant="captionStrong" color="white">
              {duration}
            </AppText>
          </View>
        )}
      </FontScaleLimit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  duration: {
    position: 'absolute',
    top: 9,
    left: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,

    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.ink,
  },
  editOverlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});

export default HighlightPolaroid;
